// The decoded mesh and textures. They outlive GL contexts, so a new view decodes nothing.
import { VERTEX_ATTRIBUTES } from './vertexFormat';

/** An interpreter copies this many 16-bit words in well under a frame. */
const SLICE_WORD_COUNT = 2 ** 16;

let decoder = null;
let assets = null;

function copySlice(text, words, startIndex) {
  const endIndex = Math.min(startIndex + SLICE_WORD_COUNT, words.length);
  for (let index = startIndex; index < endIndex; index += 1) words[index] = text.charCodeAt(index);
}

/** Each UTF-16 code unit of `text` holds two bytes of the array. */
function* decodeArray(ArrayType, text) {
  const words = new Uint16Array(text.length);
  for (let startIndex = 0; startIndex < words.length; startIndex += SLICE_WORD_COUNT) {
    yield;
    copySlice(text, words, startIndex);
  }
  return new ArrayType(words.buffer);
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
