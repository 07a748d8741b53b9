import { HEADER } from './glsl';
import { LIGHTING } from './lighting';
import { TISSUE } from './tissue';

export const MAX_SPHERE_COUNT = 8;

// Inflates a unit sphere to the smooth union of the lesion's spheres, about the first of them.
export const LESION_VERTEX_SHADER = /* glsl */ `
${HEADER}
uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform vec4 spheres[${MAX_SPHERE_COUNT}];
uniform float lobulation;
uniform vec4 lesionBase;
uniform vec3 lesionNormal;

in vec3 position;
out vec3 vPosition;
out vec4 vNormal; // w: 0 on a lobule, 1 in a cleft

const float UNION_SHARPNESS = 18.0;
const float SKIRT_WIDTH = 0.75;
const float NORMAL_STEP = 0.03;

// 0 on a lobule and 1 in the clefts between lobules.
float getCleft(vec3 direction) {
  vec3 phase = direction * 5.2 + spheres[0].xyz;
  phase += 0.7 * sin(phase.yzx * 0.9);
  float wave = dot(sin(phase), cos(phase.zxy));
  return exp(-2.6 * sqrt(wave * wave + 0.01));
}

vec3 getSurfacePoint(vec3 direction) {
  float sum = 0.0;
  for (int index = 0; index < ${MAX_SPHERE_COUNT}; index += 1) {
    vec4 sphere = vec4(spheres[index].xyz - spheres[0].xyz, spheres[index].w) / spheres[0].w;
    float along = dot(sphere.xyz, direction);
    float discriminant = along * along - dot(sphere.xyz, sphere.xyz) + sphere.w * sphere.w;
    float reach = along + sqrt(max(discriminant, 0.0)) + 4.0 * min(discriminant, 0.0);
    if (sphere.w > 0.0) sum += exp(UNION_SHARPNESS * (reach - 1.0));
  }
  float radius = 1.0 + log(sum) / UNION_SHARPNESS - lobulation * getCleft(direction);
  vec3 point = spheres[0].xyz + direction * radius * spheres[0].w;

  // Near the wall the mass spreads into a skirt, so that it grows from the mucosa.
  float height = dot(point - lesionBase.xyz, lesionNormal) / spheres[0].w;
  vec3 outward = direction - lesionNormal * dot(direction, lesionNormal);
  float skirt = fadeOut(-0.35, 0.75, height);
  return point + outward * SKIRT_WIDTH * spheres[0].w * skirt * skirt;
}

void main() {
  vec3 first = normalize(cross(position, vec3(0.31, 0.83, 0.46)));
  vec3 second = cross(position, first);
  vPosition = getSurfacePoint(position);
  vec3 normal = normalize(cross(
    getSurfacePoint(normalize(position + NORMAL_STEP * first)) - vPosition,
    getSurfacePoint(normalize(position + NORMAL_STEP * second)) - vPosition));
  vNormal = vec4(normal, getCleft(position));
  gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1.0);
}
`;

export const LESION_FRAGMENT_SHADER = /* glsl */ `
${HEADER}
${LIGHTING}
${TISSUE}
uniform vec4 lesionBase;
uniform vec3 lesionNormal;
// xyz: the direction of the bronchus, w: its radius.
uniform vec4 lesionAirway;
uniform vec3 lesionColor;
uniform float mottling;

in vec3 vPosition;
in vec4 vNormal;
out vec4 fragmentColor;

const vec2 DETAIL_TILES_MM = vec2(11.0, 5.0);

void main() {
  vec3 normal = normalize(vNormal.xyz);
  vec4 coarse, fine;
  sampleDetail(vPosition, normal, DETAIL_TILES_MM, coarse, fine);

  vec3 offset = vPosition - lesionBase.xyz - lesionNormal * lesionAirway.w;
  vec3 inward = lesionAirway.xyz * dot(offset, lesionAirway.xyz) - offset;
  float height = (lesionAirway.w - length(inward)) / lesionBase.w;
  float base = fadeOut(0.05, 0.45, height + 0.5 * (coarse.g - 0.5));
  float spots = smoothstep(0.48, 0.62, 0.6 * fine.g + 0.4 * coarse.b);
  vec3 albedo = lesionColor * (0.72 + 0.56 * coarse.g);
  albedo = mix(albedo, INFLAMED_COLOR, clamp(mottling * (spots + 0.5 * vNormal.w) + 0.9 * base, 0.0, 0.92));
  albedo = mix(albedo, VESSEL_COLOR, clamp(mottling * (coarse.r + 0.7 * fine.r), 0.0, 0.8));
  // The mass is nearer the light than the wall that sets the exposure, and its rim is in shade.
  albedo *= 0.72 * (1.0 - vec3(0.25, 0.45, 0.45) * vNormal.w);
  albedo = mix(albedo, BLOOD_COLOR, 0.94 * getBloodCover(vPosition, coarse.g));

  vec3 unevenness = vec3(coarse.ba, fine.b) - 0.5;
  normal = normalize(mix(normal, normalize(inward), 0.5 * base) + 0.3 * unevenness);
  vec4 lightRay = getLightRay(vPosition);
  vec3 filmNormal = normalize(normal + 0.7 * unevenness + 0.6 * (fine.abg - 0.5));
  vec3 reflectance = shadeTissue(albedo, normal, lightRay.xyz) + shadeFilm(filmNormal, 0.55, lightRay.xyz);
  fragmentColor = encodeColor(reflectance * getLightColor(lightRay));
  fragmentColor.a = smoothstep(0.0, 0.16, height + 0.12 * (fine.g - 0.5));
}
`;
