import { BufferAttribute, BufferGeometry, DynamicDrawUsage } from 'three';

import { getModel } from '../airway/model';
import { createMaterial, createMesh, createUniforms } from './meshFactory';
import { WALL_FRAGMENT_SHADER, WALL_VERTEX_SHADER } from './shaders/wall';
import { getWallMotion } from './wallMotion';

/** The airway wall, drawn in one call from the chunks that the camera's node can see. */
export function createWall({ attributes, chunks, visibleChunks }, sharedUniforms) {
  const countIndices = (chunkIndices) =>
    chunkIndices.reduce((sum, index) => sum + chunks[index].length, 0);
  const indices = new Uint16Array(Math.max(...Object.values(visibleChunks).map(countIndices)));
  const geometry = new BufferGeometry();
  geometry.setIndex(new BufferAttribute(indices, 1).setUsage(DynamicDrawUsage));
  attributes.forEach(({ name, array }) =>
    geometry.setAttribute(name, new BufferAttribute(array, 4, true)),
  );

  const uniforms = {
    ...sharedUniforms,
    ...createUniforms({ larynxRight: getModel().larynxFrame.right, narrowing: 0, cordClosure: 0 }),
  };
  const material = createMaterial({
    uniforms,
    vertexShader: WALL_VERTEX_SHADER,
    fragmentShader: WALL_FRAGMENT_SHADER,
  });
  let currentNodeId = null;

  function selectChunks(nodeId) {
    let indexCount = 0;
    for (const chunkIndex of visibleChunks[nodeId]) {
      indices.set(chunks[chunkIndex], indexCount);
      indexCount += chunks[chunkIndex].length;
    }
    geometry.setDrawRange(0, indexCount);
    geometry.index.needsUpdate = true;
    currentNodeId = nodeId;
  }

  return {
    object: createMesh(geometry, material),
    update(frame) {
      if (frame.camera.nodeId !== currentNodeId) selectChunks(frame.camera.nodeId);
      const { narrowing, cordClosure } = getWallMotion(frame);
      uniforms.narrowing.value = narrowing;
      uniforms.cordClosure.value = cordClosure;
    },
  };
}
