const WHITE = [255, 255, 255];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the channels of the computed CSS colour `cssColor` painted over those of `backdrop`. */
function paintOver(backdrop, cssColor) {
  const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
}

function computeLuminance(channels) {
  return channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

/** Returns the WCAG contrast ratio of `color` on `backgrounds`, which are listed innermost first. */
export function computeContrast(color, backgrounds) {
  const backdrop = backgrounds.reduceRight(paintOver, WHITE);
  const luminances = [backdrop, paintOver(backdrop, color)].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
