// The light guide beside the lens, and the camera's response. Colours are linear until encodeColor.
export const LIGHTING = /* glsl */ `
uniform mat4 viewMatrix;
uniform vec3 cameraPosition;
uniform float exposureDistanceMm;

// Light that has bounced off the mucosa or passed through it is red, so shadows are never grey.
const vec3 SCATTER_TINT = vec3(1.0, 0.56, 0.42);
const vec3 DISTAL_TINT = vec3(1.0, 0.86, 0.68);
const vec3 HIGHLIGHT_COLOR = vec3(1.0, 0.94, 0.88);

// xyz: the direction to the light, w: its distance in millimetres.
vec4 getLightRay(vec3 position) {
  vec3 toCamera = cameraPosition - position;
  float distanceMm = length(toCamera);
  return vec4(toCamera / distanceMm, distanceMm);
}

vec3 getLightColor(vec4 lightRay) {
  float ratio = lightRay.w / exposureDistanceMm;
  float falloff = 1.0 / (0.26 + ratio * ratio * (0.60 + 0.40 * ratio));
  // The beam is brightest on the axis, which leaves the corners of the image darker.
  float axial = max(dot(lightRay.xyz, vec3(viewMatrix[0].z, viewMatrix[1].z, viewMatrix[2].z)), 0.0);
  float beam = axial * axial * (0.42 + 1.0 * axial);
  return falloff * beam * mix(DISTAL_TINT, vec3(1.0), min(2.0 * falloff, 1.0));
}

vec3 shadeTissue(vec3 albedo, vec3 normal, vec3 lightDirection) {
  float facing = dot(normal, lightDirection);
  float scattered = 0.30 + 0.16 * facing;
  return albedo * (0.74 * max(facing, 0.0) + scattered * SCATTER_TINT);
}

// A broad sheen, and the small, sharp reflections of the light guide in the film of mucus.
vec3 shadeFilm(vec3 filmNormal, float wetness, vec3 lightDirection) {
  float deviation = 1.0 - max(dot(filmNormal, lightDirection), 0.0);
  float sheen = 0.065 * exp2(-13.0 * deviation);
  float glint = 0.22 * exp2(-70.0 * deviation) + 5.0 * exp2(-520.0 * deviation);
  return HIGHLIGHT_COLOR * (sheen + wetness * glint);
}

// Nearly linear, with a short shoulder, like a video processor: bright mucosa stays saturated.
vec4 encodeColor(vec3 color) {
  vec3 squared = color * color;
  return vec4(sqrt(max(color, 0.0) * inversesqrt(0.62 + squared)), 1.0);
}
`;
