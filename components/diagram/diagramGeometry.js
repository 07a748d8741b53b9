import { vec2 } from 'gl-matrix';

import { getNodes } from '../../airway/tree';
import { typography } from '../../constants/theme';
import { clamp } from '../../utils/math';
import { BRANCH_LAYOUT, DIAGRAM_HEIGHT, DIAGRAM_WIDTH, ROOT_START } from './diagramLayout';

/** Below this width in points, labels of the minimum font size would collide. */
export const MIN_LABELLED_WIDTH = 170;

const MAX_FONT_SIZE = 17;
const FONT_SIZE_UNITS = 7.6;
const CHARACTER_WIDTH_EM = 0.62;
const LABEL_GAP_PT = 2;
const MIN_RADIUS_PT = 0.8;
const MAX_TAPER_RATIO = 1.6;
/** Fraction of its length for which a branch is drawn out along its parent's direction. */
const BEND_FRACTION = 0.12;
const MAX_TAP_DISTANCE_PT = 44;

function computeDirection(from, to) {
  return vec2.normalize([], vec2.subtract([], to, from));
}

function formatOffsetPoint([x, y], [directionX, directionY], offset) {
  return `${(x - directionY * offset).toFixed(2)} ${(y + directionX * offset).toFixed(2)}`;
}

/** Returns the SVG outline of a tapered quadratic curve with round caps. */
function createOutline({ start, control, end, startRadius, radius }) {
  const [startEdge, controlEdge, endEdge] = [
    [start, computeDirection(start, control), startRadius],
    [control, computeDirection(start, end), (startRadius + radius) / 2],
    [end, computeDirection(control, end), radius],
  ].map(([point, direction, offset]) => ({
    left: formatOffsetPoint(point, direction, offset),
    right: formatOffsetPoint(point, direction, -offset),
  }));
  return (
    `M${startEdge.left}Q${controlEdge.left} ${endEdge.left}` +
    `A${radius} ${radius} 0 0 0 ${endEdge.right}Q${controlEdge.right} ${startEdge.right}` +
    `A${startRadius} ${startRadius} 0 0 0 ${startEdge.left}Z`
  );
}

function createBranch(nodeId, parentBranch, { toPoints, scale }) {
  const layout = BRANCH_LAYOUT[nodeId];
  const start = parentBranch?.end ?? toPoints(ROOT_START);
  const end = toPoints(layout.end);
  const radius = Math.max(layout.radius * scale, MIN_RADIUS_PT);
  const startRadius = Math.min(parentBranch?.radius ?? radius, radius * MAX_TAPER_RATIO);
  const direction = computeDirection(start, end);
  const chordMidpoint = vec2.lerp([], start, end, 0.5);
  const bend = vec2.subtract([], parentBranch?.direction ?? direction, direction);
  const control = vec2.scaleAndAdd(
    [],
    chordMidpoint,
    bend,
    vec2.distance(start, end) * BEND_FRACTION,
  );
  return {
    nodeId,
    start,
    end,
    radius,
    direction,
    midpoint: vec2.lerp([], chordMidpoint, control, 0.5),
    outline: createOutline({ start, control, end, startRadius, radius }),
  };
}

function createLabel({ nodeId, end, radius }, text, fontSize, diagramWidth) {
  const [directionX, directionY] = BRANCH_LAYOUT[nodeId].labelDirection;
  const width = text.length * CHARACTER_WIDTH_EM * fontSize;
  const x = end[0] + directionX * (radius + LABEL_GAP_PT + width / 2);
  const y = end[1] + directionY * (radius + LABEL_GAP_PT + fontSize / 2);
  return { text, width, center: [clamp(x, width / 2, diagramWidth - width / 2), y] };
}

/** Fits the schematic, centred, into `width` by `height` points. Branches are proximal first. */
export function createDiagramGeometry(width, height, getLabelText) {
  const scale = Math.min(width / DIAGRAM_WIDTH, height / DIAGRAM_HEIGHT);
  const origin = [(width - DIAGRAM_WIDTH * scale) / 2, (height - DIAGRAM_HEIGHT * scale) / 2];
  const toPoints = (point) => vec2.scaleAndAdd([], origin, point, scale);
  const fontSize = clamp(FONT_SIZE_UNITS * scale, typography.micro.fontSize, MAX_FONT_SIZE);
  const hasLabels = DIAGRAM_WIDTH * scale >= MIN_LABELLED_WIDTH;

  const branchById = {};
  for (const { id, parentId, level } of getNodes()) {
    const branch = createBranch(id, branchById[parentId], { toPoints, scale });
    const isLabelled = hasLabels && level === 'segmental';
    const label = isLabelled ? createLabel(branch, getLabelText(id), fontSize, width) : null;
    branchById[id] = { ...branch, label };
  }
  return { scale, origin, fontSize, branchById, branches: Object.values(branchById) };
}

function computeBranchDistance({ start, end, direction, label }, point) {
  const offset = vec2.dot(vec2.subtract([], point, start), direction);
  const axialOffset = clamp(offset, 0, vec2.distance(start, end));
  const distance = vec2.distance(point, vec2.scaleAndAdd([], start, direction, axialOffset));
  return label ? Math.min(distance, vec2.distance(point, label.center)) : distance;
}

/** Returns the id of the node whose branch or label is nearest to `point`, or null if none is near. */
export function findNearestNodeId({ branches }, point) {
  const distances = branches.map((branch) => computeBranchDistance(branch, point));
  const minDistance = Math.min(...distances);
  return minDistance > MAX_TAP_DISTANCE_PT ? null : branches[distances.indexOf(minDistance)].nodeId;
}
