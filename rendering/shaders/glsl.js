/** Declares JavaScript numbers and 3-vectors as GLSL constants, so that each value is written once. */
export function declareConstants(constants) {
  return Object.entries(constants)
    .map(([name, value]) =>
      Array.isArray(value)
        ? `const vec3 ${name} = vec3(${value.join(', ')});`
        : `const float ${name} = float(${value});`,
    )
    .join('\n');
}

export const HEADER = /* glsl */ `
precision highp float;
const float TURN = 6.2831853;
`;
