/** Advance widths of Noto Sans JP Bold in em, rounded up. Other characters are full width. */
const CHARACTER_WIDTHS_EM = [
  [/ /, 0.24],
  [/[ijlI.,:]/, 0.34],
  [/[f/()-]/, 0.4],
  [/[rt]/, 0.44],
  [/[csz]/, 0.54],
  [/[aegvxyFJLY0-9+]/, 0.6],
  [/[hkouESTVXZ]/, 0.64],
  [/[bdnpqAC]/, 0.66],
  [/[BDGKPR]/, 0.72],
  [/[HNOQU]/, 0.78],
  [/[wMW]/, 0.92],
];

/**
 * Returns an upper bound of the width of one line of `text`, in points. Layout that is computed
 * before rendering uses it, because React Native cannot measure text synchronously.
 */
export function estimateTextWidth(text, fontSize) {
  const widthEm = [...text].reduce((sumEm, character) => {
    const entry = CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character));
    return sumEm + (entry ? entry[1] : 1);
  }, 0);
  return Math.ceil(widthEm * fontSize);
}
