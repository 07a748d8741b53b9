// The pharynx and larynx, sculpted in millimetres about the glottis: `lateral` is the distance
// from the midline, `anterior` points to the epiglottis and `caudal` down the airway.
import { lerp, smoothstep } from '../utils/math';
import { smoothMax, smoothMin } from './smoothing';
import { createCapsule, measureCapsule } from './tubeDistance';

/** The part of the larynx below the glottis, which counts as trachea for the scope. */
export const SUBGLOTTIS_LENGTH_MM = 18;

/** How far above the glottis the whole larynx fills the view. */
export const LARYNX_VIEW_DISTANCE_MM = 28;

export const GLOTTIS = { apexMm: 11.5, baseMm: -7.5, halfWidthMm: 6 };

/** Surface points as [right, anterior, caudal]; `toAirwayPoint` in larynxFrame.js converts them. */
export const LARYNX_LANDMARKS = {
  epiglottis: [4.2, 9.8, -15.6],
  vocalCord: [4.8, 1, -1.5],
  arytenoid: [-6, -9, -10.6],
};

const CORD_RADIUS_MM = 1.4;

function createFold(start, startRadiusMm, end, endRadiusMm) {
  return createCapsule(
    { position: start, radiusMm: startRadiusMm },
    { position: end, radiusMm: endRadiusMm },
  );
}

const FALSE_CORD = createFold([3.6, 12.8, -4.7], 2.6, [11.6, -4, -4], 3.1);
const ARYTENOID = createFold([5.8, -10.2, -6.4], 3.7, [8.2, -7.6, -0.5], 4.2);
const CUNEIFORM = createFold([8, -8.4, -6.6], 3.1, [10.8, -4.2, -7.6], 2.6);
const PHARYNGOEPIGLOTTIC_FOLD = createFold([9.5, 8.5, -8], 2.2, [24, 13, -11], 5.5);
const TUBERCLE = createFold([0, 15, -10.5], 2.8, [0, 14.8, -6.5], 3.2);

const measureSolid = (fold, lateral, anterior, caudal) =>
  -measureCapsule(fold, lateral, anterior, caudal);

function measureEllipse(x, y, radiusX, radiusY) {
  const scaled = Math.sqrt((x * x) / (radiusX * radiusX) + (y * y) / (radiusY * radiusY));
  return (1 - scaled) * Math.min(radiusX, radiusY);
}

/** The hypopharynx: its floor is the valleculae in front and the piriform sinuses at the sides. */
function measurePharynx(lateral, anterior, caudal) {
  const narrowing = smoothstep(-22, 4, caudal);
  const wall = measureEllipse(lateral, anterior - 3, lerp(25, 21.5, narrowing), 24);
  const posteriorWall = anterior + 17 - 2.6 * narrowing - 0.007 * lateral * lateral;
  const sinus = smoothstep(12, 0, Math.hypot(lateral - 16, 0.8 * (anterior + 2)));
  const floor = (lerp(-2, -11, smoothstep(2, 20, anterior)) + 9 * sinus - caudal) * 0.7;
  const roof = caudal + 52;
  const fold = measureSolid(PHARYNGOEPIGLOTTIC_FOLD, lateral, anterior, Math.min(caudal, -8));
  return smoothMin(smoothMin(wall, posteriorWall, 7), Math.min(smoothMin(floor, fold, 6), roof), 5);
}

/** The lumen from the laryngeal inlet to the first tracheal ring. */
function measureInnerTube(lateral, anterior, caudal) {
  const inlet = smoothstep(-5, -17, caudal);
  const subglottis = smoothstep(2, 17, caudal);
  const halfWidth = lerp(11 - inlet * (0.2 + 0.16 * anterior), 8, subglottis);
  const halfLength = lerp(11 - 0.9 * inlet, 7.4, subglottis);
  const center = lerp(2.2 - 1.3 * inlet, 0.9, subglottis);
  return smoothMin(
    measureEllipse(lateral, anterior - center, halfWidth, halfLength),
    26 - caudal,
    6,
  );
}

/** The outside of the larynx, whose sloping rim forms the aryepiglottic folds and the epiglottis. */
function measureOutsideOfLarynx(lateral, anterior, caudal, innerTubeMm) {
  const wallThickness = lerp(2.1, 7, smoothstep(-13, 3, caudal));
  const notch = 1.6 * smoothstep(5, 0, lateral) * smoothstep(-4, -8, anterior);
  const rim = -6.4 - 0.24 * (anterior + 9) - 6.6 * smoothstep(2, 11, anterior) + notch;
  return smoothMax(-innerTubeMm - wallThickness, (rim - caudal) * 0.75, 2.6);
}

/** Distance to the true cord: a shelf with a rounded free edge along one side of the V. */
export function measureVocalCord(lateral, anterior, caudal) {
  const along = (GLOTTIS.apexMm - anterior) / (GLOTTIS.apexMm - GLOTTIS.baseMm);
  const edge = GLOTTIS.halfWidthMm * along * (1.22 - 0.22 * along);
  const medial = Math.max(0, (edge + CORD_RADIUS_MM - lateral) * 0.95);
  const vertical = caudal < 0 ? caudal : caudal * 0.4;
  return Math.sqrt(medial * medial + vertical * vertical) - CORD_RADIUS_MM;
}

/** Distance to the wall of the upper airway, positive in the lumen. */
export function measureUpperAirway(right, anterior, caudal) {
  // A slight bend keeps the two sides from being mirror images.
  const lateral = Math.hypot(
    right + 0.5 * Math.sin(0.2 * anterior) * smoothstep(-2, -12, caudal),
    0.2,
  );
  const innerTube = measureInnerTube(lateral, anterior, caudal);
  const outside = smoothMin(
    measurePharynx(lateral, anterior, caudal),
    measureOutsideOfLarynx(lateral, anterior, caudal, innerTube),
    2.5,
  );
  let distanceMm = smoothMax(outside, smoothMin(innerTube, caudal + 30, 2), 2.4);
  distanceMm = smoothMin(distanceMm, measureSolid(ARYTENOID, lateral, anterior, caudal), 3.2);
  distanceMm = smoothMin(distanceMm, measureSolid(CUNEIFORM, lateral, anterior, caudal), 2.6);
  distanceMm = smoothMin(distanceMm, measureSolid(TUBERCLE, lateral, anterior, caudal), 2.5);
  distanceMm = smoothMin(distanceMm, measureSolid(FALSE_CORD, lateral, anterior, caudal), 2.6);
  const cordBlendMm = lerp(0.5, 2.5, smoothstep(-2, -7, anterior));
  return smoothMin(distanceMm, measureVocalCord(lateral, anterior, caudal), cordBlendMm);
}
