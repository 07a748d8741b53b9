// The part of WebGL 2 that expo-gl offers on a phone, read from its C++ source.
import { readFileSync } from 'node:fs';

const SOURCE_DIRECTORY = 'node_modules/expo-gl/common';
const METHOD_FILES = ['EXWebGLMethods.cpp', 'EXWebGLMethodsDraw.cpp', 'EXWebGLMethodsTextures.cpp'];
const PROPERTY_NAMES = ['drawingBufferWidth', 'drawingBufferHeight', 'supportsWebGL2'];

function findNames(fileName, pattern) {
  const source = readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8');
  return [...source.matchAll(pattern)].map(([, name]) => name);
}

/** Returns the names of the context's properties, constants and implemented methods. */
export function readExpoGlMemberNames() {
  const unimplementedNames = METHOD_FILES.flatMap((fileName) =>
    findNames(fileName, /^UNIMPL_NATIVE_METHOD\((\w+)/gm),
  );
  return [
    ...PROPERTY_NAMES,
    ...findNames('EXWebGLConstants.def', /^GL_CONSTANT\((\w+)/gm),
    ...findNames('EXWebGLMethods.def', /^NATIVE_(?:WEBGL2_)?METHOD\((\w+)/gm),
  ].filter((name) => !unimplementedNames.includes(name));
}
