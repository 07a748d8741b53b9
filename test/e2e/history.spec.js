import '../support/setupAirway';
import { createSampleEntries } from '../../dev/sampleEntries';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { createTouchscreen } from './support/touch';

const SWIPE_OFFSETS_PT = [20, 50, 90, 130];
/** A finger lifted while moving starts a fling, and Chromium sends no click for the tap that ends one. */
const REST_BEFORE_LIFT_MS = 300;

async function openHistory(page) {
  await openApp(page, { entries: Object.fromEntries(createSampleEntries(Date.now())) });
  await page.getByTestId('history-tile').tap();
}

test('a swipe reveals Delete, and the run stays deleted after a relaunch', async ({ page }) => {
  await openHistory(page);
  await expect(page.getByText('9 runs', { exact: true })).toBeVisible();

  const { x, y, width, height } = await page.getByTestId('history-row').first().boundingBox();
  const touchscreen = await createTouchscreen(page);
  const finger = await touchscreen.pressAt({ x: x + width / 2, y: y + height / 2 });
  for (const offset of SWIPE_OFFSETS_PT) {
    await finger.moveTo({ x: x + width / 2 - offset, y: y + height / 2 });
  }
  await page.waitForTimeout(REST_BEFORE_LIFT_MS);
  await finger.lift();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await page.getByTestId('confirm-delete').tap();
  await expect(page.getByText('8 runs', { exact: true })).toBeVisible();

  await page.reload();
  await page.getByTestId('history-tile').tap();
  await expect(page.getByText('8 runs', { exact: true })).toBeVisible();
});

test('a row opens the results of its run', async ({ page }) => {
  await openHistory(page);
  const row = page.getByTestId('history-row').first();
  const [, expectedTotal] = (await row.getAttribute('aria-label')).match(/Score (\d+)/);
  await row.tap();
  await expect(page.getByTestId('total-score')).toHaveText(expectedTotal);
});
