/** Rectangles are `{ left, top, width, height }` in points, which is also a valid style. */

export function insetRectangle(rectangle, { left = 0, top = 0, right = 0, bottom = 0 }) {
  return {
    left: rectangle.left + left,
    top: rectangle.top + top,
    width: rectangle.width - left - right,
    height: rectangle.height - top - bottom,
  };
}

/** Marks the entries of a split that share the remaining space equally. */
export const FILL = 'fill';

function splitAlongAxis(rectangle, startKey, sizeKey, sizes, gap) {
  const presentSizes = sizes.filter((size) => size !== 0);
  const fixedSizes = presentSizes.filter((size) => size !== FILL);
  const usedSize = fixedSizes.reduce((sum, size) => sum + size, gap * (presentSizes.length - 1));
  const fillSize = (rectangle[sizeKey] - usedSize) / (presentSizes.length - fixedSizes.length);

  let start = rectangle[startKey];
  return sizes.map((size) => {
    if (size === 0) return null;
    const end = start + (size === FILL ? fillSize : size);
    const part = {
      ...rectangle,
      [startKey]: Math.round(start),
      [sizeKey]: Math.round(end) - Math.round(start),
    };
    start = end + gap;
    return part;
  });
}

/** Splits `rectangle` from top to bottom. A height of 0 gives null and takes no gap. */
export function splitRows(rectangle, heights, gap) {
  return splitAlongAxis(rectangle, 'top', 'height', heights, gap);
}

/** Splits `rectangle` from left to right. A width of 0 gives null and takes no gap. */
export function splitColumns(rectangle, widths, gap) {
  return splitAlongAxis(rectangle, 'left', 'width', widths, gap);
}

/** Returns the largest square of whole points centred in `rectangle`. */
export function fitSquare(rectangle) {
  const size = Math.floor(Math.min(rectangle.width, rectangle.height));
  return {
    left: Math.round(rectangle.left + (rectangle.width - size) / 2),
    top: Math.round(rectangle.top + (rectangle.height - size) / 2),
    width: size,
    height: size,
  };
}
