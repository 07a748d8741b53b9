// Writes build/screenshots/<state>.<language>[.large-text].<size>.png for the whole catalogue.
// `--grep` selects by state and language, and SIZES lists the sizes, as in SIZES=320x568,568x320.
import { resumeDrawing } from '../../test/e2e/catalogue/browserConditions';
import { listVariants, openVariant, showOnDevice } from '../../test/e2e/catalogue/catalogue';
import { DEVICES } from '../../test/e2e/support/devices';
import { test } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';

const sizes = process.env.SIZES?.split(',') ?? Object.keys(DEVICES);
const unknownSize = sizes.find((size) => !(size in DEVICES));
if (unknownSize) {
  throw new Error(`SIZES has ${unknownSize}, which is not one of ${Object.keys(DEVICES).join()}`);
}

for (const variant of listVariants()) {
  test(variant.name, async ({ page }) => {
    await openVariant(page, variant);
    await resumeDrawing(page);
    for (const size of sizes) {
      await showOnDevice(page, variant, DEVICES[size]);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}.${size}.png` });
    }
  });
}
