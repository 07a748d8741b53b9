// A WebGL 2 context that draws nothing. It reports the uniforms and attributes that each shader
// declares, so three.js does the same JavaScript work as on a real context.
const GLSL_TYPES = {
  float: 0x1406,
  vec2: 0x8b50,
  vec3: 0x8b51,
  vec4: 0x8b52,
  mat3: 0x8b5b,
  mat4: 0x8b5c,
  sampler2D: 0x8b5e,
};
const UNIFORM_PATTERN = /^uniform (\w+) (\w+)(?:\[(\d+)\])?;/gm;
const ATTRIBUTE_PATTERN = /^in (\w+) (\w+);/gm;
const CONSTANT_NAME_PATTERN = /^[A-Z]/;
const MAX_LIMIT_VALUE = 4096;

/** The calls that make expo-gl wait for its GL thread. */
export const BLOCKING_CALL_PATTERN = /^(get|is|check|read|finish)/;

function listDeclarations(shaders, pattern) {
  const source = shaders.map((shader) => shader.source).join('\n');
  const entries = [...source.matchAll(pattern)].map(([, type, name, size]) => [
    name,
    { name: size ? `${name}[0]` : name, type: GLSL_TYPES[type], size: Number(size ?? 1) },
  ]);
  return [...new Map(entries).values()];
}

// Constants evaluate to their own names.
const METHODS = {
  createProgram: () => ({ shaders: [] }),
  createShader: (type) => ({ type }),
  shaderSource: (shader, source) => Object.assign(shader, { source }),
  attachShader: (program, shader) => program.shaders.push(shader),
  linkProgram(program) {
    const vertexShaders = program.shaders.filter(({ type }) => type === 'VERTEX_SHADER');
    program.ACTIVE_UNIFORMS = listDeclarations(program.shaders, UNIFORM_PATTERN);
    program.ACTIVE_ATTRIBUTES = listDeclarations(vertexShaders, ATTRIBUTE_PATTERN);
  },
  getProgramParameter: (program, name) => program[name]?.length ?? true,
  getActiveUniform: (program, index) => program.ACTIVE_UNIFORMS[index],
  getActiveAttrib: (program, index) => program.ACTIVE_ATTRIBUTES[index],
  getAttribLocation: (program, name) => program.ACTIVE_ATTRIBUTES.findIndex((a) => a.name === name),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  getContextAttributes: () => ({ alpha: true }),
  getExtension: () => null,
  getShaderPrecisionFormat: () => ({ precision: 23 }),
  getParameter(name) {
    if (name === 'VERSION') return 'WebGL 2.0';
    return name.startsWith('MAX_') ? MAX_LIMIT_VALUE : [0, 0, 0, 0];
  },
};

function createMethod(name, onCall) {
  const method = METHODS[name] ?? (/^(create|get)/.test(name) ? () => ({}) : () => {});
  if (!onCall) return method;
  return (...callArguments) => {
    onCall(name, callArguments);
    return method(...callArguments);
  };
}

/** Returns a square context of `sizePx`. The optional `onCall(name, arguments)` sees each call. */
export function createFakeGl(sizePx, onCall) {
  // React Native defines `self`, on which three.js cancels its animation loop in `dispose`.
  global.self ??= { cancelAnimationFrame() {} };
  // Each member is created on first use and then cached, so the proxy adds nothing to a frame.
  const memberFactory = new Proxy(
    {},
    {
      get(target, name, gl) {
        if (typeof name !== 'string') return undefined;
        const value = CONSTANT_NAME_PATTERN.test(name) ? name : createMethod(name, onCall);
        Object.defineProperty(gl, name, { value, writable: true });
        return value;
      },
    },
  );
  return Object.assign(Object.create(memberFactory), {
    drawingBufferWidth: sizePx,
    drawingBufferHeight: sizePx,
  });
}
