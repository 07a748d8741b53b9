import { beginCase } from './support/casePlayer';
import { expect, test } from './support/fixtures';

test('reloading mid-case restores the position, timer and counters', async ({ page }) => {
  const player = await beginCase(page);
  await player.tapTool('midazolam-button');
  await player.tapTool('wait-button');
  await player.steerToNode('TRACHEA');
  const { scope } = await player.readSession();
  await player.steerBy(scope, { rotationDeltaDeg: 0, angulationDeltaDeg: 80 });
  await player.holdMotion('advance', 3000);
  const expectedSession = await player.readSession();
  expect(expectedSession.contactCount).toBeGreaterThan(0);
  // One frame has run since that autosave, and leaving the page saves again.
  const expectedTime = await page.getByTestId('elapsed-time').textContent();

  await page.reload();
  await page.clock.resume();
  await page.getByTestId('accept-resume-button').tap();

  await expect(page.getByTestId('pause-menu')).toBeVisible();
  await expect(page.getByTestId('elapsed-time')).toHaveText(expectedTime);
  await expect(page.getByTestId('contact-count')).toHaveText(`${expectedSession.contactCount}`);
  await expect(page.getByTestId('current-node')).toHaveText('Trachea');

  await page.getByTestId('resume-button').tap();
  const session = await player.readSession();
  expect(session.id).toBe(expectedSession.id);
  expect(session.scope.position).toEqual(expectedSession.scope.position);
});
