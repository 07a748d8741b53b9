// Surface detail that the wall and the lesion share.
export const TISSUE = /* glsl */ `
uniform sampler2D detailMap;
// xyz: the biopsy site, w: how far its blood has spread in millimetres.
uniform vec4 bleed;

const vec3 VESSEL_COLOR = vec3(0.50, 0.045, 0.045);
const vec3 INFLAMED_COLOR = vec3(0.68, 0.115, 0.095);
const vec3 BLOOD_COLOR = vec3(0.30, 0.006, 0.008);

vec3 getProjectionWeights(vec3 normal) {
  vec3 weights = normal * normal;
  weights *= weights * weights;
  return weights / (weights.x + weights.y + weights.z);
}

// r: vessels, g: blotches, ba: slopes of the wet film.
vec4 sampleDetail(vec3 position, vec3 weights) {
  return texture(detailMap, position.yz) * weights.x
       + texture(detailMap, position.zx) * weights.y
       + texture(detailMap, position.xy) * weights.z;
}

float getBloodCover(vec3 position, float blotch) {
  float edgeMm = bleed.w * (0.4 + 1.2 * blotch);
  return smoothstep(0.0, 0.45, edgeMm - distance(position, bleed.xyz));
}
`;
