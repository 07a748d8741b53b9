import { computeScopeLayout } from '../../../components/scope/layout/computeScopeLayout';
import { computeToolFrames } from '../../../components/scope/layout/railLayout';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { DEVICES } from '../../e2e/support/devices';

const TOOLS = [{ captionLineCount: 2 }, { captionLineCount: 1 }, {}, {}, {}];
const CONTROL_NAMES = ['pad', 'ring', 'advance', 'withdraw'];
const SLOT_NAMES = ['header', 'view', 'status', 'map'];
const OTHER_DEVICES = [
  [375, 667, { top: 20 }],
  [667, 375, {}],
  [360, 780, { top: 28, bottom: 48 }],
  [780, 360, { top: 24, right: 48 }],
  [744, 1133, { top: 24, bottom: 20 }],
  [1133, 744, { top: 24, bottom: 20 }],
  [768, 1024, { top: 20 }],
  [1024, 768, { top: 20 }],
  [320, 1024, { top: 24 }],
].map(([width, height, insets]) => ({
  name: `${width}x${height}`,
  width,
  height,
  insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
}));

const getRight = ({ left, width }) => left + width;
const getBottom = ({ top, height }) => top + height;
const getArea = ({ width, height }) => width * height;

const doOverlap = (first, second) =>
  first.left < getRight(second) &&
  second.left < getRight(first) &&
  first.top < getBottom(second) &&
  second.top < getBottom(first);

const findOverlaps = (frames) =>
  frames.filter((frame, index) => frames.slice(0, index).some((other) => doOverlap(frame, other)));

function findUnsafeFrames(frames, { width, height, insets }) {
  return frames.filter(
    (frame) =>
      frame.left < insets.left ||
      frame.top < insets.top ||
      getRight(frame) > width - insets.right ||
      getBottom(frame) > height - insets.bottom,
  );
}

describe.each([...Object.values(DEVICES), ...OTHER_DEVICES])('$name', (device) => {
  describe.each([true, false])('hasTools %s', (hasTools) => {
    const layout = computeScopeLayout({ ...device, hasTools });
    const targets = [
      ...CONTROL_NAMES.map((name) => layout[name]),
      ...(hasTools ? computeToolFrames(layout.rail, TOOLS) : []),
    ];
    const frames = [...SLOT_NAMES.map((name) => layout[name]), ...targets];

    test('everything is inside the safe area', () => {
      expect(findUnsafeFrames(frames, device)).toEqual([]);
    });

    test('nothing overlaps', () => {
      expect(findOverlaps(frames)).toEqual([]);
    });

    test('every control, the header and the map can hold a touch target', () => {
      const sides = [...targets, layout.header, layout.map].flatMap(({ width, height }) => [
        width,
        height,
      ]);

      expect(Math.min(...sides)).toBeGreaterThanOrEqual(MIN_TOUCH_TARGET);
    });

    test('the view is the largest part', () => {
      expect(getArea(layout.view)).toBe(Math.max(...frames.map(getArea)));
    });
  });

  test('a panel fits beside the view without resizing it', () => {
    const { view } = computeScopeLayout({ ...device, hasTools: true });
    const layout = computeScopeLayout({ ...device, hasTools: true, hasPanel: true });
    const frames = [layout.header, layout.view, layout.panel];

    expect(layout.view.width).toBe(view.width);
    expect([...findOverlaps(frames), ...findUnsafeFrames(frames, device)]).toEqual([]);
  });
});

test('a changing caption does not move the tools', () => {
  const { rail } = computeScopeLayout({ ...DEVICES['390x844'], hasTools: true });
  const captionedTools = [{ ...TOOLS[0], caption: 'R main, L main' }, ...TOOLS.slice(1)];

  expect(computeToolFrames(rail, captionedTools)).toEqual(computeToolFrames(rail, TOOLS));
});
