import {
  ADDUCTION_RANGE_MM,
  CURVATURE_RANGE_PER_MM,
  LIGHT_REACH_RADII,
  MESH_CENTER,
  POSITION_RANGE_MM,
  RADIUS_RANGE_MM,
  RING_COUNT_RANGE,
} from '../vertexFormat';
import { declareConstants, HEADER } from './glsl';
import { LIGHTING } from './lighting';
import { TISSUE } from './tissue';

export const WALL_VERTEX_SHADER = /* glsl */ `
${HEADER}
${declareConstants({ ADDUCTION_RANGE_MM, CURVATURE_RANGE_PER_MM, LIGHT_REACH_RADII, MESH_CENTER, POSITION_RANGE_MM, RADIUS_RANGE_MM, RING_COUNT_RANGE })}
uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform vec3 cameraPosition;
uniform vec3 larynxRight;
uniform float narrowing;
uniform float cordClosure;
uniform vec4 lesionBase;

in vec4 packedPosition;
in vec4 packedNormal;
in vec4 packedAxis;
in vec4 packedWall;
in vec4 packedLarynx;

out vec4 vPosition; // w: cartilage rings counted from the pharynx
out vec4 vNormal;   // w: curvature
out vec4 vAxis;     // w: lumen radius
out vec4 vWall;
out vec3 vLarynx;

void main() {
  vec3 position = MESH_CENTER + packedPosition.xyz * POSITION_RANGE_MM;
  float radiusMm = packedAxis.w * RADIUS_RANGE_MM;
  vPosition = vec4(position, packedPosition.w * RING_COUNT_RANGE);
  vNormal = vec4(packedNormal.xyz, packedNormal.w * CURVATURE_RANGE_PER_MM);
  vAxis = vec4(packedAxis.xyz, radiusMm);
  float cameraDistanceMm = distance(position, cameraPosition);
  float reach = smoothstep(0.0, 0.6, 1.0 - cameraDistanceMm / (LIGHT_REACH_RADII * radiusMm));
  vWall = vec4(packedWall.xyz, packedWall.w * reach);
  vLarynx = packedLarynx.xyz;

  // The membrane moves most. Spurs and the wall under a lesion keep still.
  float membrane = packedWall.z * smoothstep(0.45, 1.0, packedWall.y) * (1.0 - packedLarynx.x);
  float compliance = (0.07 + 0.24 * membrane) * fadeOut(0.2, 0.7, packedNormal.w);
  compliance *= smoothstep(lesionBase.w, lesionBase.w + 3.0, distance(position, lesionBase.xyz));
  vec3 motion = packedNormal.xyz * radiusMm * compliance * narrowing
              + larynxRight * packedLarynx.w * ADDUCTION_RANGE_MM * cordClosure;

  // A vertex covers less than half of its distance to the camera, so the wall never reaches it.
  float limitMm = 0.45 * max(cameraDistanceMm - 0.6, 0.0);
  motion *= limitMm / max(length(vec2(limitMm, length(motion))), 1e-4);
  gl_Position = projectionMatrix * viewMatrix * vec4(position + motion, 1.0);
}
`;

export const WALL_FRAGMENT_SHADER = /* glsl */ `
${HEADER}
${LIGHTING}
${TISSUE}
uniform sampler2D reliefMap;
// xyz: where the lesion meets the wall, w: the radius of its base.
uniform vec4 lesionBase;

in vec4 vPosition;
in vec4 vNormal;
in vec4 vAxis;
in vec4 vWall;
in vec3 vLarynx;
out vec4 fragmentColor;

const vec2 DETAIL_TILES_MM = vec2(27.0, 9.5);
const float RINGS_PER_TILE = 8.0;

const vec3 MUCOSA_RED = vec3(0.72, 0.195, 0.15);
const vec3 MUCOSA_SALMON = vec3(0.83, 0.345, 0.245);
const vec3 CARTILAGE_COLOR = vec3(0.93, 0.55, 0.41);
const vec3 SPUR_COLOR = vec3(0.95, 0.58, 0.45);
const vec3 LARYNX_COLOR = vec3(0.80, 0.235, 0.195);
const vec3 EPIGLOTTIS_COLOR = vec3(0.86, 0.40, 0.27);
const vec3 CORD_COLOR = vec3(1.5, 1.18, 0.98);

// The relief is in pairs: the cartilage rings, then the longitudinal folds.
// xy: their heights (0 to 1), zw: their slopes.
vec4 sampleRelief(float blotch) {
  float angle = atan(vWall.x, vWall.y + 1e-5);
  vec2 coordinate = vec2(angle / TURN, vPosition.w / RINGS_PER_TILE) + (blotch - 0.5) * vec2(0.012, 0.012);
  vec4 texel = textureLod(reliefMap, coordinate, 0.0);
  return vec4(texel.rb, texel.ga - 0.5);
}

vec2 getReliefStrength(float blotch, float spur) {
  float largeAirway = smoothstep(1.5, 7.5, vAxis.w);
  float posterior = smoothstep(0.55, 0.80, vWall.y + 0.25 * (blotch - 0.5));
  float membrane = vWall.z * posterior;
  float rings = (1.0 - posterior * max(vWall.z, 0.7)) * mix(0.16, 1.0, largeAirway * largeAirway);
  rings *= min(2.0 * blotch, 1.0);
  float folds = max(membrane, (1.0 - largeAirway) * (0.3 + 0.5 * posterior));

  // Both fade where airways merge, and before they become finer than a pixel.
  vec2 pixelSize = vec2(fwidth(vPosition.w), 5.4 * length(fwidth(vWall.xy)));
  vec2 strength = vec2(rings, folds * smoothstep(0.6, 0.95, length(vWall.xy)));
  return strength * (1.0 - smoothstep(0.15, 0.55, pixelSize)) * (1.0 - spur) * (1.0 - vLarynx.x);
}

vec3 getAlbedo(vec4 coarse, vec4 fine, vec2 reliefHeight, vec2 reliefStrength, float spur) {
  float blotch = mix(coarse.g, fine.g, 0.35);
  vec3 albedo = mix(MUCOSA_RED, MUCOSA_SALMON, smoothstep(0.2, 0.72, blotch));
  albedo = mix(albedo, LARYNX_COLOR * (0.75 + 0.5 * blotch), 0.6 * vLarynx.x);
  float cartilage = reliefStrength.x * reliefHeight.x * reliefHeight.x;
  albedo = mix(albedo, CARTILAGE_COLOR, 0.72 * cartilage + 0.8 * reliefStrength.y * (reliefHeight.y - 0.34));
  albedo = mix(albedo, SPUR_COLOR, spur * (0.45 - 0.3 * vLarynx.x));
  albedo = mix(albedo, EPIGLOTTIS_COLOR, 0.7 * vLarynx.z);

  float coarseShare = mix(0.45, 0.95, smoothstep(2.5, 7.0, vAxis.w));
  float vessels = (coarseShare * coarse.r + 0.7 * fine.r) * (1.75 - 1.7 * coarse.g);
  vessels *= (1.0 - 0.45 * cartilage) * (1.0 - 0.55 * spur) * (1.0 - 0.1 * vLarynx.x + 0.9 * vLarynx.z);
  albedo = mix(albedo, VESSEL_COLOR, clamp(0.85 * vessels, 0.0, 0.8));
  return mix(albedo, CORD_COLOR, vLarynx.y * vLarynx.y * (0.9 - 0.45 * fine.r));
}

vec3 addInflammation(vec3 albedo, float blotch) {
  float lesionDistance = distance(vPosition.xyz, lesionBase.xyz) / lesionBase.w;
  albedo *= mix(0.62, 1.0, smoothstep(0.55, 1.35, lesionDistance));
  return mix(albedo, INFLAMED_COLOR, 0.55 * fadeOut(0.7, 1.1 + 1.3 * blotch, lesionDistance));
}

void main() {
  vec3 position = vPosition.xyz;
  vec3 normal = normalize(vNormal.xyz);
  vec4 coarse, fine;
  sampleDetail(position, normal, DETAIL_TILES_MM, coarse, fine);
  float spur = smoothstep(0.1, 1.0, vNormal.w);
  vec4 relief = sampleRelief(coarse.g);
  vec2 reliefStrength = getReliefStrength(coarse.g, spur);

  vec3 around = cross(normal, vAxis.xyz);
  vec3 along = cross(around, normal);
  vec2 slope = relief.zw * reliefStrength * vec2(0.72, 1.5);
  vec3 unevenness = vec3(coarse.ba - 0.5, fine.b - 0.5);
  normal = normalize(normal - along * slope.x - around * slope.y + 0.24 * unevenness);

  vec3 albedo = getAlbedo(coarse, fine, relief.xy, reliefStrength, spur);
  float blood = 0.0;
  if (lesionBase.w > 0.0) {
    blood = getBloodCover(position, coarse.g);
    albedo = mix(addInflammation(albedo, fine.g), BLOOD_COLOR, 0.94 * blood);
  }
  float hollow = fadeOut(-1.2, -0.1, vNormal.w) + 0.3 * reliefStrength.x * (1.0 - relief.x);
  albedo *= 1.0 - hollow * vec3(0.42, 0.58, 0.58);

  vec4 lightRay = getLightRay(position);
  vec3 lightColor = getLightColor(lightRay) * vWall.w * mix(SCATTER_TINT, vec3(1.0), max(vWall.w, 1.0 - vLarynx.x));
  vec3 ripple = 0.9 * unevenness + 1.15 * (fine.abg - 0.5);
  vec3 filmNormal = normalize(normal + ripple * (0.85 - 0.45 * vLarynx.x));
  float wetness = smoothstep(0.36, 0.6, mix(fine.g, coarse.g, 0.4) + 0.2 * spur + 0.3 * blood);
  vec3 reflectance = shadeTissue(albedo, normal, lightRay.xyz) + shadeFilm(filmNormal, wetness, lightRay.xyz);
  fragmentColor = encodeColor(reflectance * lightColor);
}
`;
