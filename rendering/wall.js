import { BufferAttribute, BufferGeometry, DynamicDrawUsage } from 'three';

import { getModel } from '../airway/model';
import { cullChunks } from './chunkCulling';
import { createMaterial, createMesh, createUniforms } from './meshFactory';
import { WALL_FRAGMENT_SHADER, WALL_VERTEX_SHADER } from './shaders/wall';
import { getWallMotion } from './wallMotion';

const countIndices = (chunks) => chunks.reduce((sum, chunk) => sum + chunk.indices.length, 0);

/** The airway wall, drawn in one call from the chunks that the camera can see. */
export function createWall({ attributes, chunksByNodeId }, sharedUniforms) {
  const indices = new Uint16Array(Math.max(...Object.values(chunksByNodeId).map(countIndices)));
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
  let drawnChunks = [];

  function setChunks(chunks) {
    let indexCount = 0;
    for (const chunk of chunks) {
      indices.set(chunk.indices, indexCount);
      indexCount += chunk.indices.length;
    }
    geometry.setDrawRange(0, indexCount);
    geometry.index.needsUpdate = true;
    drawnChunks = chunks;
  }

  return {
    object: createMesh(geometry, material),
    update(frame) {
      const chunks = cullChunks(chunksByNodeId[frame.camera.nodeId], frame.camera);
      const isUnchanged =
        chunks.length === drawnChunks.length &&
        chunks.every((chunk, index) => chunk === drawnChunks[index]);
      if (!isUnchanged) setChunks(chunks);
      const { narrowing, cordClosure } = getWallMotion(frame);
      uniforms.narrowing.value = narrowing;
      uniforms.cordClosure.value = cordClosure;
    },
  };
}
