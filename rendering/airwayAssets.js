// The decoded mesh and textures. They outlive GL contexts, so a new view decodes nothing.
import { VERTEX_ATTRIBUTES } from './vertexFormat';

/** An interpreter copies this many bytes in well under a frame. */
const SLICE_BYTE_COUNT = 2 ** 17;

let decoder = null;
let assets = null;

function copyBytes(binaryString, bytes, startIndex) {
  const endIndex = Math.min(startIndex + SLICE_BYTE_COUNT, bytes.length);
  for (let index = startIndex; index < endIndex; index += 1) {
    bytes[index] = binaryString.charCodeAt(index);
  }
}

/** `atob` is native, so on an interpreter this takes half as long as a JavaScript decoder. */
function* decodeArray(ArrayType, base64) {
  const binaryString = atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let startIndex = 0; startIndex < bytes.length; startIndex += SLICE_BYTE_COUNT) {
    yield;
    copyBytes(binaryString, bytes, startIndex);
  }
  return new ArrayType(bytes.buffer);
}

function* decodeTexture({ size, pixels }) {
  return { size, pixels: yield* decodeArray(Uint8Array, pixels) };
}

function* decodeAssets() {
  // Required here, not imported, so that launch does not load several megabytes of strings.
  const mesh = require('../assets/generated/airwayMesh.json');
  const textures = require('../assets/generated/mucosaTextures.json');
  const indices = yield* decodeArray(Uint16Array, mesh.indices);
  let offset = 0;
  const chunks = mesh.chunks.map(({ indexCount, ...bounds }) => {
    offset += indexCount;
    return { ...bounds, indices: indices.subarray(offset - indexCount, offset) };
  });
  const attributes = [];
  for (const [name, ArrayType] of Object.entries(VERTEX_ATTRIBUTES)) {
    attributes.push({ name, array: yield* decodeArray(ArrayType, mesh.attributes[name]) });
  }
  return {
    attributes,
    chunks,
    chunksByNodeId: Object.fromEntries(
      Object.entries(mesh.visibleChunks).map(([nodeId, chunkIndices]) => [
        nodeId,
        chunkIndices.map((index) => chunks[index]),
      ]),
    ),
    detailTexture: yield* decodeTexture(textures.detail),
    reliefTexture: yield* decodeTexture(textures.relief),
  };
}

/** Decodes one more slice of the assets. Returns whether they are complete. */
export function decodeAirwayAssetSlice() {
  if (assets) return true;
  const activeDecoder = decoder ?? decodeAssets();
  // Cleared while it runs: a generator that has thrown never finishes, so a retry starts again.
  decoder = null;
  assets = activeDecoder.next().value;
  decoder = activeDecoder;
  return Boolean(assets);
}

/** Decodes whatever remains of the assets and returns them. */
export function preloadAirwayAssets() {
  while (!assets) decodeAirwayAssetSlice();
  return assets;
}
