import { lightColors, primaryGradient, scopeColors } from '../../constants/theme';

// The mark is a pair of lungs in the endoscope's octagon, drawn about the origin.
const CANVAS_SIZE = 1024;
const MARK_RADIUS = 500;
const RIM_WIDTH = 44;
const FLAT_SIDE_FRACTION = 0.53;
const MUCOSA_GRADIENT = ['#FFB199', '#EE5F62'];
const AIRWAY_OUTLINE_WIDTH = 36;

const LUNG_PATH = `M 150 -236 C 236 -236 372 -40 372 190 C 372 276 340 304 280 292
  C 236 283 186 262 138 244 C 84 224 62 190 62 130 L 62 -100 C 62 -184 96 -236 150 -236 Z`;
const TRACHEA = { path: 'M 0 -340 L 0 -110', width: 64 };
const BRONCHI = [
  { path: 'M 0 -130 C 0 -70 60 -44 128 4', width: 52 },
  { path: 'M 116 -4 C 156 26 176 66 186 110', width: 38 },
  { path: 'M 112 -8 C 146 -26 170 -62 178 -112', width: 28 },
  { path: 'M 150 30 C 196 22 236 26 276 46', width: 26 },
  { path: 'M 184 100 C 214 134 250 164 286 198', width: 24 },
  { path: 'M 184 100 C 186 130 176 158 160 180', width: 24 },
];

const addMirrorImage = (shapes) => `${shapes}<g transform="scale(-1 1)">${shapes}</g>`;

function drawOctagon(fill, stroke) {
  const far = MARK_RADIUS - RIM_WIDTH / 2;
  const near = far * FLAT_SIDE_FRACTION;
  const path = `M ${-near} ${-far} H ${near} L ${far} ${-near} V ${near} L ${near} ${far}
    H ${-near} L ${-far} ${near} V ${-near} Z`;
  return `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${RIM_WIDTH}"
    stroke-linejoin="round"/>`;
}

function drawStrokes(strokes, color, extraWidth = 0) {
  const paths = strokes.map(
    ({ path, width }) => `<path d="${path}" stroke-width="${width + extraWidth}"/>`,
  );
  return `<g fill="none" stroke="${color}" stroke-linecap="round">${addMirrorImage(paths.join(''))}</g>`;
}

const drawLungs = (fill) => addMirrorImage(`<path d="${LUNG_PATH}" fill="${fill}"/>`);

function drawColorMark(rimColor) {
  return [
    drawOctagon('url(#lumen)', rimColor),
    drawLungs('url(#mucosa)'),
    drawStrokes([TRACHEA, ...BRONCHI], lightColors.onPrimary),
  ].join('');
}

/** Android tints the alpha channel, so the bronchi are cut out of the lungs. */
function drawMonochromeMark() {
  const [mainBronchus] = BRONCHI;
  const cutouts = [
    drawLungs('white'),
    drawStrokes(BRONCHI, 'black'),
    drawStrokes([TRACHEA, mainBronchus], 'black', AIRWAY_OUTLINE_WIDTH),
    drawStrokes([TRACHEA, mainBronchus], 'white'),
    drawOctagon('none', 'white'),
  ].join('');
  const box = `x="${-MARK_RADIUS}" y="${-MARK_RADIUS}" width="${2 * MARK_RADIUS}" height="${2 * MARK_RADIUS}"`;
  return `<mask id="cutouts">${cutouts}</mask><rect ${box} fill="white" mask="url(#cutouts)"/>`;
}

const drawStops = (colors) =>
  colors.map((color, index) => `<stop offset="${index}" stop-color="${color}"/>`).join('');

/** `markFraction` is the width of `mark` as a fraction of the canvas. */
function createSvg({ hasBackground = false, mark = '', markFraction = 1 }) {
  const center = CANVAS_SIZE / 2;
  const scale = (center * markFraction) / MARK_RADIUS;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <linearGradient id="background" x2="1" y2="1">${drawStops(primaryGradient)}</linearGradient>
    <linearGradient id="mucosa" x2="0.4" y2="1">${drawStops(MUCOSA_GRADIENT)}</linearGradient>
    <radialGradient id="lumen" r="0.6">
      ${drawStops([scopeColors.primaryTint, scopeColors.background])}
    </radialGradient>
    ${hasBackground ? '<rect width="100%" height="100%" fill="url(#background)"/>' : ''}
    <g transform="translate(${center} ${center}) scale(${scale})">${mark}</g>
  </svg>`;
}

// Launchers may crop an adaptive icon to a circle of 66 of its 108 dp, and the splash icon likewise.
const ADAPTIVE_MARK_FRACTION = 0.52;

export const ICON_SVGS = {
  icon: createSvg({
    hasBackground: true,
    mark: drawColorMark(lightColors.onPrimary),
    markFraction: 0.78,
  }),
  'adaptive-background': createSvg({ hasBackground: true }),
  'adaptive-foreground': createSvg({
    mark: drawColorMark(lightColors.onPrimary),
    markFraction: ADAPTIVE_MARK_FRACTION,
  }),
  'adaptive-monochrome': createSvg({
    mark: drawMonochromeMark(),
    markFraction: ADAPTIVE_MARK_FRACTION,
  }),
  splash: createSvg({ mark: drawColorMark(lightColors.primary) }),
  favicon: createSvg({ mark: drawColorMark(lightColors.primary) }),
};
