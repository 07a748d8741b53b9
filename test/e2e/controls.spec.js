import { openApp } from './support/app';
import { DEVICES, emulateDevice } from './support/devices';
import { expect, test } from './support/fixtures';
import { createTouchscreen, readAngles } from './support/touch';

const TOLERANCE_DEG = 3;

/** Begins a case on the smallest phone, whose view is the quickest to draw on a CPU. */
async function openProcedure(page) {
  await openApp(page, { device: DEVICES['320x568'] });
  await page.getByTestId('start-case-button').tap();
  await page.getByTestId('begin-button').tap();
  await page.getByTestId('angulation-pad').waitFor();
  return createTouchscreen(page);
}

async function expectAngles(page, expectedAngles) {
  await expect(async () => {
    const angles = await readAngles(page);
    for (const [name, expectedDeg] of Object.entries(expectedAngles)) {
      expect(Math.abs(angles[name] - expectedDeg), name).toBeLessThanOrEqual(TOLERANCE_DEG);
    }
  }).toPass({ timeout: 20000 });
}

test('the ring turns while another finger holds Advance', async ({ page }) => {
  const touchscreen = await openProcedure(page);
  const finger = await touchscreen.pressControl('advance-button');
  await touchscreen.dragRing(60);

  await expectAngles(page, { rotationDeg: 60 });
  await expect(page.getByTestId('session-state')).toHaveText('Scope in');
  await finger.lift();
});

test('the pad bends the tip while another finger rests on the ring', async ({ page }) => {
  const touchscreen = await openProcedure(page);
  const finger = await touchscreen.pressControl('rotation-ring');
  await touchscreen.dragPad(0, -30);
  await finger.lift();

  await expectAngles(page, { angulationDeg: -30 });
});

test('a tool is tapped without interrupting Advance', async ({ page }) => {
  const touchscreen = await openProcedure(page);
  const finger = await touchscreen.pressControl('advance-button');
  await touchscreen.tapControl('midazolam-button');

  await expect(page.getByText('Midazolam given: 1 mg in total')).toBeVisible();
  await expect(page.getByTestId('current-node')).toHaveText('Main carina');
  await finger.lift();
});

test('dragging the view steers, and a tap on the pad straightens only the tip', async ({
  page,
}) => {
  const touchscreen = await openProcedure(page);
  await touchscreen.dragView({ rotationDeltaDeg: -50, angulationDeltaDeg: 25 });
  await expectAngles(page, { rotationDeg: -50, angulationDeg: 25 });

  await touchscreen.tapControl('angulation-pad');
  await expectAngles(page, { rotationDeg: -50, angulationDeg: 0 });
});

test('rotating the device keeps the scope, and the controls still work', async ({ page }) => {
  const touchscreen = await openProcedure(page);
  await touchscreen.dragRing(45);
  await expectAngles(page, { rotationDeg: 45 });

  await emulateDevice(page, DEVICES['568x320']);
  await expect
    .poll(async () => (await page.getByTestId('advance-button').boundingBox()).x)
    .toBeGreaterThan(DEVICES['320x568'].width);
  await touchscreen.dragRing(45);

  await expectAngles(page, { rotationDeg: 90 });
});
