import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test('the disclaimer stays accepted after a relaunch', async ({ page }) => {
  await openApp(page, { settings: null });
  await page.getByRole('button', { name: 'Understood' }).tap();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Start case' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the first launch is in Japanese', async ({ page }) => {
    await openApp(page, { settings: null });
    await expect(page.getByRole('button', { name: '理解しました' })).toBeVisible();
  });
});
