import { declareConstants } from './glsl';

export const DETAIL_SIZE_PX = 512;

// Surface detail that the wall and the lesion share.
export const TISSUE = /* glsl */ `
${declareConstants({ DETAIL_SIZE_PX })}
uniform sampler2D detailMap;
// xyz: the biopsy site, w: how far its blood has spread in millimetres.
uniform vec4 bleed;

// Walls are mostly seen at a grazing angle, where the footprint overstates the blur needed.
const float DETAIL_LEVEL_BIAS = -1.2;
const vec3 VESSEL_COLOR = vec3(0.50, 0.045, 0.045);
const vec3 INFLAMED_COLOR = vec3(0.68, 0.115, 0.095);
const vec3 BLOOD_COLOR = vec3(0.30, 0.006, 0.008);

// pixelLevel is log2 of the pixel's footprint in millimetres.
vec4 samplePlanes(vec4 planePointsMm, float secondWeight, float pixelLevel, float tileMm) {
  vec4 coordinates = planePointsMm / tileMm;
  float level = pixelLevel + log2(DETAIL_SIZE_PX / tileMm) + DETAIL_LEVEL_BIAS;
  return mix(
    textureLod(detailMap, coordinates.xy, level),
    textureLod(detailMap, coordinates.zw, level),
    secondWeight);
}

// Samples two tile sizes on the two coordinate planes that the surface faces most.
// r: vessels, g: blotches, ba: slopes of the wet film.
void sampleDetail(vec3 position, vec3 normal, vec2 tilesMm, out vec4 coarse, out vec4 fine) {
  vec3 facing = abs(normal);
  // The third plane has no weight, so the choice of planes changes without a seam.
  vec3 weights = facing - min(facing.x, min(facing.y, facing.z));
  vec3 first = weights.x > 0.0 ? vec3(position.yz, weights.x) : vec3(position.zx, weights.y);
  vec3 second = weights.z > 0.0 ? vec3(position.xy, weights.z) : vec3(position.zx, weights.y);
  vec2 sharpened = vec2(first.z, second.z) * vec2(first.z, second.z) + 1e-6;
  float secondWeight = smoothstep(0.1, 0.9, sharpened.y / (sharpened.x + sharpened.y));
  vec3 footprint = fwidth(position);
  float pixelLevel = 0.5 * log2(dot(footprint, footprint) + 1e-9);
  coarse = samplePlanes(vec4(first.xy, second.xy), secondWeight, pixelLevel, tilesMm.x);
  fine = samplePlanes(vec4(first.xy, second.xy), secondWeight, pixelLevel, tilesMm.y);
}

float getBloodCover(vec3 position, float blotch) {
  float edgeMm = bleed.w * (0.4 + 1.2 * blotch);
  return smoothstep(0.0, 0.45, edgeMm - distance(position, bleed.xyz));
}
`;
