/**
 * Runs in the page, so it refers to nothing outside its body. It returns JSON because Playwright
 * transfers a string many times faster than an object.
 */
function serializeElements() {
  const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch'];
  const CONTROL_SELECTOR = CONTROL_ROLES.map((role) => `[role="${role}"]`).join();
  // A toast floats above the screen by design, so it is compared only with its own content.
  const TOAST_SELECTOR = '[data-testid="storage-notice"]';
  // Letters only: an identifier such as a DOI can be longer than a line.
  const LATIN_WORD_PATTERN = /\b[A-Za-z]{2,}\b/g;
  const TRANSPARENT = 'rgba(0, 0, 0, 0)';

  const allElements = [...document.body.querySelectorAll('*')];
  const indexByElement = new Map(allElements.map((element, index) => [element, index]));
  const toBox = ({ left, top, right, bottom }) => ({ left, top, right, bottom });

  const isControl = (element) => element.matches(`${CONTROL_SELECTOR}, [tabindex="0"]`);

  const getTextNodes = ({ childNodes }) =>
    [...childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const isMeasured = (element) => isControl(element) || getTextNodes(element).length > 0;

  /** Lists those of `element` and its ancestors that clip, paint or are measured themselves. */
  function describeAncestors(element) {
    const ancestors = [];
    for (let current = element; current !== document.body; current = current.parentElement) {
      const { overflowX, overflowY, backgroundColor, display } = getComputedStyle(current);
      const isPlain = overflowX === 'visible' && backgroundColor === TRANSPARENT;
      if (display === 'contents' || (isPlain && !isMeasured(current))) continue;
      ancestors.push({
        index: indexByElement.get(current),
        box: toBox(current.getBoundingClientRect()),
        isScroller: overflowY === 'auto' || overflowY === 'scroll',
        isClipping: overflowX !== 'visible',
        background: backgroundColor === TRANSPARENT ? null : backgroundColor,
      });
    }
    return ancestors;
  }

  function getRangeRectangles(node, startOffset, endOffset) {
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function measureText(element, textNodes) {
    const { fontSize, lineHeight, color, fill } = getComputedStyle(element);
    // Without its spaces, because a space at the end of a line hangs outside the box.
    const rectangles = textNodes.flatMap((node) =>
      [...node.data.matchAll(/\S+/g)].flatMap(({ index, 0: word }) =>
        getRangeRectangles(node, index, index + word.length),
      ),
    );
    const brokenWords = textNodes.flatMap((node) =>
      [...node.data.matchAll(LATIN_WORD_PATTERN)]
        .filter(({ index, 0: word }) => {
          const parts = getRangeRectangles(node, index, index + word.length);
          return parts.some(({ top }) => top !== parts[0].top);
        })
        .map(([word]) => word),
    );
    // A rectangle spans the font's ascent and descent, which in Noto Sans JP exceed the line.
    const halfHeight = (parseFloat(lineHeight) || parseFloat(fontSize)) / 2;
    const centers = rectangles.map(({ top, bottom }) => (top + bottom) / 2);
    return {
      box: {
        left: Math.min(...rectangles.map(({ left }) => left)),
        right: Math.max(...rectangles.map(({ right }) => right)),
        top: Math.min(...centers) - halfHeight,
        bottom: Math.max(...centers) + halfHeight,
      },
      fontSize: parseFloat(fontSize) * (element.getScreenCTM?.().a ?? 1),
      color: element instanceof SVGElement ? fill : color,
      brokenWords,
    };
  }

  const elements = allElements.flatMap((element) => {
    const textNodes = getTextNodes(element);
    const hasRole = element.matches(CONTROL_SELECTOR);
    if (!isMeasured(element)) return [];
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return [];
    if (element.closest('[aria-hidden="true"]')) return [];

    const common = {
      index: indexByElement.get(element),
      ancestors: describeAncestors(element),
      isInToast: element.closest(TOAST_SELECTOR) !== null,
      isDisabled: element.closest('[aria-disabled="true"]') !== null,
      label: element.getAttribute('aria-label') ?? element.innerText ?? element.textContent,
      testID: element.closest('[data-testid]')?.dataset.testid,
    };
    const box = toBox(element.getBoundingClientRect());
    return [
      ...(isControl(element) ? [{ ...common, kind: 'control', box, hasRole }] : []),
      ...(textNodes.length
        ? [{ ...common, kind: 'text', ...measureText(element, textNodes) }]
        : []),
    ];
  });
  return JSON.stringify(elements);
}

/** Resolves to the controls and texts not hidden from assistive technology, in document order. */
export async function measureElements(page) {
  return JSON.parse(await page.evaluate(serializeElements));
}
