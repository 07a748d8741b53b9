// The fixture is what version 1.0 stores on a device. Never regenerate it: it has to keep loading.
import { decodeKeyframes } from '../../simulation/poseTrack';
import { launchStores } from '../support/launchStores';
import records from './fixtures/version1.json';

const findData = (kind) => Object.entries(records).find(([key]) => key.startsWith(kind))[1].data;

function launchOnFixture() {
  const entries = Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]);
  return launchStores(Object.fromEntries(entries));
}

test('version 1 settings load', async () => {
  expect((await launchOnFixture()).getSettings()).toMatchObject(findData('settings'));
});

test('version 1 quiz progress loads', async () => {
  expect((await launchOnFixture()).getQuiz().progress).toEqual(findData('quiz'));
});

test('a version 1 summary is listed', async () => {
  expect((await launchOnFixture()).getHistory().summaries).toEqual([findData('summary').summary]);
});

test('a version 1 run loads', async () => {
  const history = (await launchOnFixture()).getHistory();
  expect(await history.loadRun('finished')).toEqual(findData('run').run);
});

test('a version 1 replay decodes from the pharynx to the biopsy', async () => {
  const history = (await launchOnFixture()).getHistory();
  const keyframes = decodeKeyframes(await history.loadReplay('finished'));
  const { tMs, nodeId } = findData('run').run.events.find((event) => event.type === 'biopsy');
  expect(keyframes[0]).toMatchObject({ tMs: 0, nodeId: 'PHARYNX' });
  expect(keyframes.at(-1)).toMatchObject({ tMs, nodeId });
});

test('a version 1 autosave resumes and runs on', async () => {
  const { getHistory, getProcedure } = await launchOnFixture();
  getProcedure().resumeCase(getHistory().resumableSession);
  getProcedure().continueCase();
  getProcedure().stepCase(1000);
  expect(getProcedure().session).toMatchObject({
    elapsedMs: findData('autosave').elapsedMs + 1000,
    scope: { nodeId: 'R_MAIN' },
  });
});
