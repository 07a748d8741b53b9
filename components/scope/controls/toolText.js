import { estimateTextWidth } from '../textWidth';

/** The typical width of Latin text in the regular weight, relative to the estimate for bold. */
const REGULAR_LATIN_WIDTH_FACTOR = 0.92;
const LIST_ITEM_PATTERN = /[^,、]+[,、]?/g;

function estimateRegularWidth(text, fontSize) {
  const factor = /^[ -~]*$/.test(text) ? REGULAR_LATIN_WIDTH_FACTOR : 1;
  return estimateTextWidth(text, fontSize) * factor;
}

export function countLines(text, fontSize, maxWidth) {
  return Math.ceil(estimateRegularWidth(text, fontSize) / maxWidth);
}

/** Splits a comma-separated `list` into lines between its items, so that no name is broken. */
export function wrapList(list, fontSize, maxWidth) {
  const lines = [];
  for (const item of list.match(LIST_ITEM_PATTERN) ?? []) {
    const lastIndex = lines.length - 1;
    const canJoinLastLine =
      lastIndex >= 0 && countLines(lines[lastIndex] + item, fontSize, maxWidth) === 1;
    if (canJoinLastLine) lines[lastIndex] += item;
    else lines.push(item.trim());
  }
  return lines;
}
