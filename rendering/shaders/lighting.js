// The light guide beside the lens, and the camera's response. Colours are linear until encodeColor.
export const LIGHTING = /* glsl */ `
uniform vec3 cameraPosition;
uniform float exposureDistanceMm;

// Light that has bounced off the mucosa or passed through it is red, so shadows are never grey.
const vec3 SCATTER_TINT = vec3(1.0, 0.60, 0.47);
const vec3 HIGHLIGHT_COLOR = vec3(1.0, 0.95, 0.88);

struct Light {
  vec3 direction;
  float intensity;
};

Light getLight(vec3 position) {
  vec3 toCamera = cameraPosition - position;
  float distanceMm = length(toCamera);
  float ratio = distanceMm / exposureDistanceMm;
  return Light(toCamera / distanceMm, 1.0 / (0.42 + ratio * ratio * (0.62 + 0.30 * ratio)));
}

vec3 shadeTissue(vec3 albedo, vec3 normal, Light light) {
  float facing = max(dot(normal, light.direction), 0.0);
  return albedo * light.intensity * (1.02 * facing + 0.26 * SCATTER_TINT);
}

// A broad sheen and the small, sharp reflections of the light guide in the film of mucus.
vec3 shadeFilm(vec3 filmNormal, float wetness, Light light) {
  float facing = max(dot(filmNormal, light.direction), 0.0);
  float facing4 = facing * facing * facing * facing;
  float facing16 = facing4 * facing4 * facing4 * facing4;
  float glint = smoothstep(0.9895, 0.9985, facing);
  return HIGHLIGHT_COLOR * light.intensity * (0.075 * facing16 + 3.6 * wetness * glint * glint);
}

vec4 encodeColor(vec3 color) {
  return vec4(sqrt(1.0 - exp(-1.55 * color)), 1.0);
}
`;
