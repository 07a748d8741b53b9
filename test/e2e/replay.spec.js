import '../support/setupAirway';
import { createSessionEntries, playCarelessExam } from '../support/playedSessions';
import { openApp } from './support/app';
import { DEVICES, emulateDevice } from './support/devices';
import { expect, test } from './support/fixtures';
import { createTouchscreen } from './support/touch';

let entries;

test.beforeAll(() => {
  entries = createSessionEntries([playCarelessExam()]);
});

test.beforeEach(async ({ page }) => {
  await openApp(page, { entries });
  await page.getByTestId('history-tile').tap();
  await page.getByTestId('history-row').tap();
});

test('a contact in the timeline replays up to that moment', async ({ page }) => {
  await page.getByTestId('timeline-row').filter({ hasText: 'Wall contact' }).first().tap();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(page.getByTestId('endoscope-view')).toBeVisible();
  await expect(page.getByTestId('latest-event')).toContainText('Wall contact');
  await expect(page.getByTestId('contact-count')).toHaveText('1');
});

test('a touch on the scrubber sets a position that survives a rotation', async ({ page }) => {
  await page.getByTestId('replay-button').tap();
  await page.getByRole('button', { name: 'Pause' }).tap();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tapControl('replay-scrubber');

  const scrubber = page.getByTestId('replay-scrubber');
  const readSeconds = async (attribute) => Number(await scrubber.getAttribute(attribute));
  const middleSeconds = Math.floor((await readSeconds('aria-valuemax')) / 2);
  await expect.poll(() => readSeconds('aria-valuenow')).toBeCloseTo(middleSeconds, -0.5);
  await emulateDevice(page, DEVICES['844x390']);
  await expect.poll(async () => (await scrubber.boundingBox())?.x).toBeGreaterThan(390);
  expect(await readSeconds('aria-valuenow')).toBeCloseTo(middleSeconds, -0.5);
});
