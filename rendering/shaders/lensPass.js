// The second pass: barrel distortion, edge smoothing, whatever is on the lens, and the mask.
import { LENS_SCALE, MASK_CORNER_RADIUS, MASK_DIAGONAL_LIMIT } from '../../simulation/lens';
import { declareConstants, HEADER } from './glsl';

/** Half the side of the pinhole image at unit distance that covers the whole mask. */
export const SCENE_HALF_EXTENT = (2 * LENS_SCALE) / (1 - (LENS_SCALE * MASK_CORNER_RADIUS) ** 2);

export const LENS_VERTEX_SHADER = /* glsl */ `
${HEADER}
in vec3 position;
out vec2 vImage;

void main() {
  vImage = position.xy;
  gl_Position = vec4(position.xy, 0.0, 1.0);
}
`;

export const LENS_FRAGMENT_SHADER = /* glsl */ `
${HEADER}
${declareConstants({ LENS_SCALE, MASK_DIAGONAL_LIMIT, SCENE_HALF_EXTENT })}
uniform sampler2D sceneMap;
uniform sampler2D detailMap;
uniform float sceneTexelSize;
uniform float imagePixelSize;
uniform vec3 maskColor;
uniform vec3 jolt; // xy: shift, z: zoom
uniform float grainSeed;
uniform float blur;
uniform float spray;
uniform float blood;
uniform float contact;

in vec2 vImage;
out vec4 fragmentColor;

const vec3 BLACK_LEVEL = vec3(0.045, 0.034, 0.022);
const float GRAIN_AMPLITUDE = 0.018;
const float EDGE_CONTRAST = 0.045;
const int BLUR_TAP_COUNT = 8;
const int BUBBLE_COUNT = 14;
const float GOLDEN_ANGLE = 2.3999632;
const mat2 BLUR_SPIRAL_STEP = 0.87 * mat2(cos(GOLDEN_ANGLE), sin(GOLDEN_ANGLE), -sin(GOLDEN_ANGLE), cos(GOLDEN_ANGLE));

float hash(vec2 point) {
  vec3 mixed = fract(point.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

vec2 toScene(vec2 image) {
  vec2 plane = (image * jolt.z + jolt.xy) * LENS_SCALE;
  return 0.5 + plane / ((1.0 - dot(plane, plane)) * SCENE_HALF_EXTENT);
}

vec3 sampleScene(vec2 coordinate) {
  return textureLod(sceneMap, coordinate, 0.0).rgb;
}

// Averages along an edge, which removes its steps and leaves it sharp.
vec3 sampleSmoothed(vec2 coordinate) {
  vec3 top = sampleScene(coordinate + vec2(0.0, 0.62) * sceneTexelSize);
  vec3 left = sampleScene(coordinate + vec2(-0.54, -0.31) * sceneTexelSize);
  vec3 right = sampleScene(coordinate + vec2(0.54, -0.31) * sceneTexelSize);
  vec3 color = (top + left + right) / 3.0;
  vec2 gradient = vec2(right.r - left.r, 1.15 * (top.r - 0.5 * (left.r + right.r)));
  float contrast = length(gradient);
  if (contrast < EDGE_CONTRAST) return color;
  vec2 along = vec2(-gradient.y, gradient.x) * (1.25 * sceneTexelSize / contrast);
  return (color + sampleScene(coordinate + along) + sampleScene(coordinate - along)) / 3.0;
}

vec3 sampleBlurred(vec2 coordinate, float radius, float rotation) {
  vec3 sum = vec3(0.0);
  vec2 offset = radius * vec2(cos(rotation), sin(rotation));
  for (int index = 0; index < BLUR_TAP_COUNT; index += 1) {
    sum += sampleScene(coordinate + offset);
    offset = BLUR_SPIRAL_STEP * offset;
  }
  return sum / float(BLUR_TAP_COUNT);
}

// xy: how bubbles refract the image, z: the light that they add. Fresh spray covers the lens and
// drains downwards; a few bubbles stay at the edge until suction.
vec3 getBubbles() {
  vec3 sum = vec3(0.0);
  float amount = min(max(1.2 * spray, 0.4 * blur), 1.0);
  for (int index = 0; float(index) < amount * float(BUBBLE_COUNT); index += 1) {
    float order = float(index) / float(BUBBLE_COUNT);
    float variation = hash(vec2(float(index) * 37.0, 11.0));
    float angle = float(index) * GOLDEN_ANGLE + 1.4 * variation;
    vec2 center = (1.02 - 0.8 * order) * vec2(cos(angle), sin(angle));
    center.y += 0.35 * order * (spray - 1.0);
    float presence = smoothstep(0.0, 0.2, amount - order);
    vec2 offset = (vImage - center) / (0.06 + 0.2 * variation * variation);
    float radius = length(offset);
    float inside = presence * fadeOut(0.9, 1.05, radius);
    float rim = smoothstep(0.6, 0.98, radius) * (0.04 + 0.1 * dot(offset, vec2(-0.6, 0.8)));
    float glint = 0.42 * fadeOut(0.03, 0.2, distance(offset, vec2(-0.34, 0.42)));
    sum += inside * vec3(offset * 0.07 * radius, rim + glint);
  }
  return sum;
}

vec3 sampleSoiledLens(float grain) {
  vec4 film = textureLod(detailMap, vImage * 0.11 + vec2(0.3, 0.02 * spray), 2.0);
  float thickness = blur * (0.25 + 0.95 * smoothstep(0.35, 0.65, film.g)) + 0.9 * spray;
  vec3 bubbles = getBubbles();
  vec2 refraction = bubbles.xy + (film.ba - 0.5) * (0.12 * spray + 0.02 * blur);
  vec3 color = sampleBlurred(toScene(vImage + refraction), 0.002 + 0.011 * thickness + 0.04 * contact, TURN * grain);
  color = mix(color, vec3(0.86, 0.72, 0.64), 0.13 * thickness) + bubbles.z;

  float smear = blood * smoothstep(0.15, 0.95, dot(vImage, vec2(0.6, -0.8)) + 1.6 * (film.g - 0.5));
  color *= mix(vec3(1.0), vec3(0.93, 0.55, 0.55), smear + 0.12 * blood);
  vec3 redOut = vec3(0.86, 0.24, 0.19) * (0.62 + 0.5 * color.r + 0.5 * (film.g - 0.5) - 0.26 * dot(vImage, vImage));
  return mix(color, redOut, 0.76 * contact);
}

void main() {
  float grain = hash(gl_FragCoord.xy + grainSeed);
  vec3 color;
  if (blur + spray + blood + contact > 0.0) color = sampleSoiledLens(grain);
  else color = sampleSmoothed(toScene(vImage));

  color = mix(BLACK_LEVEL, vec3(1.0), color) + (grain - 0.5) * GRAIN_AMPLITUDE;

  float outside = (abs(vImage.x) + abs(vImage.y) - MASK_DIAGONAL_LIMIT) / imagePixelSize;
  fragmentColor = vec4(mix(color, maskColor, clamp(0.5 + 0.7 * outside, 0.0, 1.0)), 1.0);
}
`;
