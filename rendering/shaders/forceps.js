import { HEADER } from './glsl';
import { LIGHTING } from './lighting';

export const FORCEPS_VERTEX_SHADER = /* glsl */ `
${HEADER}
uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform mat4 modelMatrix;

in vec3 position;
in vec3 normal;
out vec4 vPosition; // w: distance along the instrument
out vec3 vNormal;
out vec3 vAxis;

void main() {
  vPosition = vec4((modelMatrix * vec4(position, 1.0)).xyz, position.y);
  vNormal = mat3(modelMatrix) * normal;
  vAxis = modelMatrix[1].xyz;
  gl_Position = projectionMatrix * viewMatrix * vec4(vPosition.xyz, 1.0);
}
`;

// Polished steel: it mostly mirrors the mucosa around it. Behind the hinge it is a wound coil.
export const FORCEPS_FRAGMENT_SHADER = /* glsl */ `
${HEADER}
${LIGHTING}
in vec4 vPosition;
in vec3 vNormal;
in vec3 vAxis;
out vec4 fragmentColor;

const float COIL_START_MM = -1.5;
const float COIL_PITCH_MM = 0.17;
const vec3 STEEL_COLOR = vec3(0.13, 0.115, 0.11);
const vec3 MIRRORED_MUCOSA = vec3(0.36, 0.14, 0.09);

void main() {
  float coil = step(vPosition.w, COIL_START_MM);
  float phase = TURN * vPosition.w / COIL_PITCH_MM;
  vec3 normal = normalize(normalize(vNormal) * (gl_FrontFacing ? 1.0 : -1.0) + 0.9 * coil * sin(phase) * vAxis);
  vec4 lightRay = getLightRay(vPosition.xyz);
  float facing = max(dot(normal, lightRay.xyz), 0.0);
  float bands = 0.5 + 0.5 * sin(9.0 * dot(reflect(lightRay.xyz, normal), vAxis));
  vec3 color = STEEL_COLOR * facing * (0.35 + facing) + MIRRORED_MUCOSA * (1.0 - facing) * (0.15 + 0.6 * bands);
  color *= 1.0 - 0.75 * coil * fadeOut(-1.0, 0.3, cos(phase));
  color += HIGHLIGHT_COLOR * 1.7 * pow(facing, 70.0);
  fragmentColor = encodeColor(color * min(getLightColor(lightRay), 1.3));
}
`;
