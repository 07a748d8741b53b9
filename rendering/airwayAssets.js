// The decoded mesh and textures. They outlive GL contexts, so a new view decodes nothing.
import { toByteArray } from 'base64-js';

import { VERTEX_ATTRIBUTES } from './vertexFormat';

let assets = null;

const decodeArray = (ArrayType, base64) => new ArrayType(toByteArray(base64).buffer);
const decodeTexture = ({ size, pixels }) => ({ size, pixels: toByteArray(pixels) });

function decodeAssets() {
  // Required here, not imported, so that launch does not load several megabytes of strings.
  const mesh = require('../assets/generated/airwayMesh.json');
  const textures = require('../assets/generated/mucosaTextures.json');
  const indices = decodeArray(Uint16Array, mesh.indices);
  let offset = 0;
  const chunks = mesh.chunks.map(({ indexCount, ...bounds }) => {
    offset += indexCount;
    return { ...bounds, indices: indices.subarray(offset - indexCount, offset) };
  });
  return {
    attributes: Object.entries(VERTEX_ATTRIBUTES).map(([name, ArrayType]) => ({
      name,
      array: decodeArray(ArrayType, mesh.attributes[name]),
    })),
    chunks,
    chunksByNodeId: Object.fromEntries(
      Object.entries(mesh.visibleChunks).map(([nodeId, chunkIndices]) => [
        nodeId,
        chunkIndices.map((index) => chunks[index]),
      ]),
    ),
    detailTexture: decodeTexture(textures.detail),
    reliefTexture: decodeTexture(textures.relief),
  };
}

/** Decodes the assets on the first call and returns them. */
export function preloadAirwayAssets() {
  assets ??= decodeAssets();
  return assets;
}
