import { launchStores } from '../support/launchStores';

test.each([
  ['ja', 'ja'],
  ['en', 'en'],
  ['fr', 'en'],
  [null, 'en'],
])('on a device set to %s the first launch is in %s', async (deviceLanguage, expectedLanguage) => {
  const app = await launchStores({}, { deviceLanguage });
  expect(app.getSettings().language).toBe(expectedLanguage);
});

test('settings keep one record across launches', async () => {
  const firstApp = await launchStores();
  firstApp.getSettings().updateSettings({ sensitivity: 1.5 });
  firstApp.clock.advance(1000);
  const secondApp = await firstApp.relaunch();
  secondApp.getSettings().updateSettings({ haptics: false });
  const thirdApp = await secondApp.relaunch();
  expect(thirdApp.getSettings()).toMatchObject({ sensitivity: 1.5, haptics: false });
  expect(Object.keys(thirdApp.keyValueStore.getEntries())).toHaveLength(1);
});

test('a wrong quiz answer ends the streak and keeps the counts', async () => {
  const app = await launchStores();
  [true, true, false].forEach((isCorrect) => app.getQuiz().recordAnswer('R_B6', isCorrect));
  expect((await app.relaunch()).getQuiz().progress).toEqual({
    R_B6: { correctCount: 2, missCount: 1, streak: 0 },
  });
});
