import { listVariants, openVariant, showOnDevice } from './catalogue/catalogue';
import { findLayoutViolations } from './layout/layoutRules';
import { measureElements } from './layout/measureElements';
import { DEVICES } from './support/devices';
import { expect, test } from './support/fixtures';

for (const variant of listVariants()) {
  test.describe(() => {
    test.use({ expectedErrorPattern: variant.state.expectedErrorPattern });

    test(`${variant.name} holds on every size`, async ({ page }) => {
      await openVariant(page, variant);
      const violations = [];
      for (const device of Object.values(DEVICES)) {
        await showOnDevice(page, variant, device);
        const elements = await measureElements(page);
        expect(elements.length).toBeGreaterThan(0);
        const lines = findLayoutViolations(elements, device);
        violations.push(...lines.map((line) => `${device.name}: ${line}`));
      }
      expect(violations).toEqual([]);
    });
  });
}
