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

// Two rules that browsers hide keep the shaders portable to phones: no structs, whose members Adreno
// drivers reduce to 16 bits, and ascending edges in smoothstep, which is otherwise undefined.
export const HEADER = /* glsl */ `
precision highp float;
const float TURN = 6.2831853;

// 1 below start, 0 above end.
float fadeOut(float start, float end, float value) {
  return 1.0 - smoothstep(start, end, value);
}
`;
