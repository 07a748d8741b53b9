import { createSampleEntries } from '../../dev/sampleEntries';
import sampleRuns from '../../dev/sampleRuns.json';
import { launchStores } from '../support/launchStores';

test('every sample run loads with its replay', async () => {
  const app = await launchStores(Object.fromEntries(createSampleEntries(Date.UTC(2027, 0, 10))));
  for (const { run, replay } of sampleRuns) {
    expect(await app.getHistory().loadRun(run.id)).toMatchObject({ result: run.result });
    expect(await app.getHistory().loadReplay(run.id)).toEqual(replay);
  }
  expect(app.getRunIds()).toHaveLength(sampleRuns.length);
  expect(app.getStatus().unreadableKeys).toEqual([]);
});
