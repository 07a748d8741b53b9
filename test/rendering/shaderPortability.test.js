// Chromium accepts these constructs and draws them correctly. Phone drivers need not.
import * as forceps from '../../rendering/shaders/forceps';
import * as lensPass from '../../rendering/shaders/lensPass';
import * as lesion from '../../rendering/shaders/lesion';
import * as wall from '../../rendering/shaders/wall';

const SHADERS = Object.entries({ ...forceps, ...lensPass, ...lesion, ...wall }).filter(([name]) =>
  name.endsWith('_SHADER'),
);
const CONSTANT_EDGES_PATTERN = /(?:smoothstep|fadeOut)\((-?[\d.]+), (-?[\d.]+),/g;

describe.each(SHADERS)('%s', (name, source) => {
  test('declares no struct', () => {
    expect(source).not.toMatch(/\bstruct\b/);
  });

  test('gives smoothstep ascending edges', () => {
    const descendingCalls = [...source.matchAll(CONSTANT_EDGES_PATTERN)]
      .filter(([, start, end]) => Number(start) >= Number(end))
      .map(([call]) => call);

    expect(descendingCalls).toEqual([]);
  });
});
