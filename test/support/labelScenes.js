import { createLabelItems } from '../../components/scope/view/labelItems';
import { measureAnteriorMarker } from '../../components/scope/view/labelMetrics';
import { createI18n } from '../../locales/i18n';
import { createLabelTracker } from '../../rendering/labels/labelTracker';
import { projectPoint } from '../../simulation/lens';
import { getCamera } from '../../simulation/scope';

const FRAME_MS = 1000 / 60;
const translators = { en: createI18n('en').t, ja: createI18n('ja').t };

/** Returns a function that lays out the labels of a scope as the next frame, as the view does. */
export function createLabelView({
  viewSize = 374,
  language = 'en',
  lesion = null,
  ...options
} = {}) {
  const t = translators[language];
  const tracker = createLabelTracker();
  const itemOptions = { viewSize, labelMode: 'all', knownNodeIds: [], visitedNodeIds: [] };
  const anteriorSize = measureAnteriorMarker(viewSize, t).size;
  let timeMs = 0;

  return function layOutFrame(scope, deltaMs = FRAME_MS) {
    timeMs += deltaMs;
    const camera = getCamera(scope);
    const items = createLabelItems({ ...itemOptions, ...options, nodeId: scope.nodeId }, t);
    const layout = tracker.update({ camera, timeMs, lesion }, { viewSize, items, anteriorSize });
    return { ...layout, camera: { ...camera, position: [...camera.position] }, viewSize };
  };
}

export const layOutStill = (scope, options) => createLabelView(options)(scope);

/** Projects an airway `point` into the coordinates of `layout`. */
export function projectIntoLayout({ camera, viewSize }, point) {
  const { x, y } = projectPoint(camera, point);
  return { x: (x * viewSize) / 2, y: (y * viewSize) / 2 };
}

export function isInsidePolygon({ x, y }, polygon) {
  const crossings = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > y === end.y > y) return false;
    return x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossings.length % 2 === 1;
}

/** Returns a 5 by 3 grid of points that covers `box`, corners included. */
export function sampleBox({ x, y, width, height }) {
  return [-0.5, -0.25, 0, 0.25, 0.5].flatMap((column) =>
    [-0.5, 0, 0.5].map((row) => ({ x: x + column * width, y: y + row * height })),
  );
}
