import { openApp } from './support/app';
import { DEVICES, emulateDevice } from './support/devices';
import { expect, test } from './support/fixtures';

test('the disclaimer stays accepted after a relaunch', async ({ page }) => {
  await openApp(page, { settings: null });
  await page.getByRole('button', { name: 'Understood' }).tap();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Start case' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Title keeps clear of the notch after a rotation', async ({ page }) => {
  const landscape = DEVICES['844x390'];
  await openApp(page);
  await emulateDevice(page, landscape);
  await expect(async () => {
    const { x, width } = await page.getByTestId('language-en').boundingBox();
    expect(x).toBeGreaterThan(landscape.width / 2);
    expect(x + width).toBeLessThan(landscape.width - landscape.insets.right);
  }).toPass({ timeout: 20000 });
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the first launch is in Japanese', async ({ page }) => {
    await openApp(page, { settings: null });
    await expect(page.getByRole('button', { name: '理解しました' })).toBeVisible();
  });
});
