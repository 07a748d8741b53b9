// Upper bounds of Noto Sans JP's advance widths, in em. Other characters are full width.
const CHARACTER_WIDTHS_EM = {
  regular: [
    [/[ ijl.,:]/, 0.29],
    [/[frt/I()-]/, 0.4],
    [/[mwMW]/, 0.93],
    [/[A-Z]/, 0.75],
    [/[aceksvxyz0-9+]/, 0.57],
    [/[!-~]/, 0.63],
  ],
  bold: [
    [/[ ijl.,:]/, 0.33],
    [/[frt/I()-]/, 0.44],
    [/[mwMW]/, 0.97],
    [/[A-Z]/, 0.78],
    [/[aceksvxyz0-9+]/, 0.61],
    [/[!-~]/, 0.65],
  ],
};

/**
 * Returns an upper bound of the width of `text`, in points. Layout that is computed before
 * rendering uses it, because React Native cannot measure text synchronously.
 */
export function estimateTextWidth(text, fontSize, weight = 'regular') {
  const widthEm = [...text].reduce((sumEm, character) => {
    const entry = CHARACTER_WIDTHS_EM[weight].find(([pattern]) => pattern.test(character));
    return sumEm + (entry ? entry[1] : 1);
  }, 0);
  return Math.ceil(widthEm * fontSize);
}
