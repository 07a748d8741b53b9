// Records what the renderer asks of its context, and compares that with expo-gl on a phone.
import { loadRendererPage } from '../../scripts/rendering/browser';
import { createLesionFrame, createViewpointFrame } from '../../scripts/rendering/poses';
import '../support/setupAirway';
import { readExpoGlMemberNames } from './support/expoGlApi';
import { expect, test } from './support/fixtures';

const EFFECTS = { spray: 1, bleeding: 1, forceps: { progress: 0.4, distanceMm: 6 } };

/** Runs in the page. Returns the members read and the calls made from construction to disposal. */
function recordContextUse(frames) {
  const memberNames = new Set();
  const calls = [];
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function getRecordingContext(...options) {
    return new Proxy(getContext.apply(this, options), {
      set: (gl, name, value) => Reflect.set(gl, name, value),
      get(gl, name) {
        memberNames.add(name);
        if (typeof gl[name] !== 'function') return gl[name];
        return (...parameters) => {
          calls.push({ name, types: parameters.map((value) => value?.constructor.name) });
          return gl[name](...parameters);
        };
      },
    });
  };
  const { drawFrame, dispose } = window.createView(64);
  frames.forEach((frame) => drawFrame(frame));
  dispose();
  return { memberNames: [...memberNames], calls };
}

let recording;

test.beforeEach(async ({ page }) => {
  await loadRendererPage(page);
  recording = await page.evaluate(recordContextUse, [
    createViewpointFrame('LARYNX'),
    { ...createLesionFrame('pale', 'basic'), effects: EFFECTS },
  ]);
});

test('the renderer uses only methods and constants that expo-gl implements', () => {
  const availableNames = readExpoGlMemberNames();
  expect(recording.memberNames).toContain('deleteProgram');
  expect(recording.memberNames.filter((name) => !availableNames.includes(name))).toEqual([]);
});

test('buffer updates pass no source range, which expo-gl ignores', () => {
  const updates = recording.calls.filter(({ name }) => name === 'bufferSubData');
  expect(new Set(updates.map(({ types }) => types.length))).toEqual(new Set([3]));
});

test('float uniforms are of the two array types that expo-gl converts', () => {
  const uploads = recording.calls.filter(({ name }) => /^uniform.*fv$/.test(name));
  expect(new Set(uploads.map(({ types }) => types.at(-1)))).toEqual(
    new Set(['Array', 'Float32Array']),
  );
});
