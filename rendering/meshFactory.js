import { GLSL3, Mesh, RawShaderMaterial } from 'three';

/** Wraps each value as a three.js uniform. */
export function createUniforms(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
}

export function createMaterial(options) {
  return new RawShaderMaterial({ glslVersion: GLSL3, ...options });
}

/** A mesh that three.js never culls, because its shader decides where the vertices are. */
export function createMesh(geometry, material) {
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}
