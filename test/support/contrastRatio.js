const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(channels) {
  return channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

/** Returns the WCAG 2 contrast ratio of two `colors`, each [red, green, blue] from 0 to 255. */
export function computeContrastRatio(colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
