import { computeContrastRatio } from '../../support/contrastRatio';

const WHITE = [255, 255, 255];

/** Returns the channels of the computed CSS colour `cssColor` painted over those of `backdrop`. */
function paintOver(backdrop, cssColor) {
  const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
}

/** Returns the WCAG contrast ratio of `color` on `backgrounds`, which are listed innermost first. */
export function computeContrast(color, backgrounds) {
  const backdrop = backgrounds.reduceRight(paintOver, WHITE);
  return computeContrastRatio([backdrop, paintOver(backdrop, color)]);
}
