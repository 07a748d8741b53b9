// A target is something in the airway that can carry a label:
// { id, kind, isSegment, center, radiusMm, rim | null, lumenPoint, outward, sightPoints, generation,
// ancestorIds }. `kind` is 'opening', 'glottis', 'landmark' or 'lesion'.
// `outward` is the preferred direction from the centre to the label, in airway coordinates.
import { vec3 } from 'gl-matrix';

import { LARYNX_LANDMARKS } from '../../airway/larynx';
import { toAirwayPoint } from '../../airway/larynxFrame';
import { getNode, getRoute } from '../../airway/tree';

const GLOTTIS_NODE_ID = 'TRACHEA';
/** Nodes that continue their parent. Their children are labelled as the parent's. */
const UNNAMED_NODE_IDS = ['CARINA', 'R_BASAL_DISTAL'];
/**
 * By generation: the second sight point, in radii from the centre, negative toward the spur. A side
 * branch is first seen on its spur side, and is wholly in view once its other side is.
 */
const SIDE_POINT_FRACTIONS = { 1: -0.65, 2: 0.5 };
const LUMEN_DEPTH_RADII = 0.8;
/** The lesion's base is wider than the part that stands in the lumen. */
const LESION_RING_FRACTION = 0.85;
/** Preferred label directions in the larynx, as [right, anterior, caudal]. */
const LARYNX_LABEL_DIRECTIONS = {
  glottis: [-1, 0, 0],
  epiglottis: [1, 1, 0],
  vocalCord: [1, 0, 0],
  arytenoid: [-0.5, -1, 0],
};

function getLarynxDirection(name) {
  return vec3.subtract([], toAirwayPoint(LARYNX_LABEL_DIRECTIONS[name]), toAirwayPoint([0, 0, 0]));
}

/** Returns the unit direction from the middle of the sibling openings to that of `node`. */
function computeOutward(node) {
  if (node.id === GLOTTIS_NODE_ID) return getLarynxDirection('glottis');
  const outward = [0, 0, 0];
  for (const sibling of node.parent.children) {
    vec3.add(outward, outward, vec3.subtract([], node.opening.center, sibling.opening.center));
  }
  return vec3.normalize(outward, outward);
}

function createOpeningTarget(node, generation) {
  const { center, axis, radiusMm, rim } = node.opening;
  const outward = computeOutward(node);
  const across = vec3.scaleAndAdd([], outward, axis, -vec3.dot(outward, axis));
  vec3.normalize(across, across);
  const getSidePoint = (fraction) => vec3.scaleAndAdd([], center, across, fraction * radiusMm);
  return {
    id: node.id,
    kind: node.id === GLOTTIS_NODE_ID ? 'glottis' : 'opening',
    isSegment: node.level === 'segmental',
    center,
    radiusMm,
    rim,
    outward,
    lumenPoint: vec3.scaleAndAdd([], center, axis, LUMEN_DEPTH_RADII * radiusMm),
    sightPoints: [center, getSidePoint(SIDE_POINT_FRACTIONS[generation])],
    generation,
    ancestorIds: node.route.slice(0, -1).map(({ id }) => id),
  };
}

function createSphereTarget(fields) {
  return { rim: null, lumenPoint: fields.center, generation: 1, ...fields };
}

function createLandmarkTargets() {
  return Object.entries(LARYNX_LANDMARKS).map(([name, larynxPoint]) => {
    const center = toAirwayPoint(larynxPoint);
    return createSphereTarget({
      id: name,
      kind: 'landmark',
      center,
      radiusMm: 0,
      outward: getLarynxDirection(name),
      sightPoints: [center],
      ancestorIds: [],
    });
  });
}

function getNamedChildren(node) {
  return node.children.flatMap((child) =>
    UNNAMED_NODE_IDS.includes(child.id) ? getNamedChildren(child) : [child],
  );
}

/** Returns the targets ahead of a tip in `nodeId`, in order of priority. */
export function getLabelTargets(nodeId) {
  const node = getNode(nodeId);
  if (node.level === 'upper') {
    return [createOpeningTarget(getNode(GLOTTIS_NODE_ID), 1), ...createLandmarkTargets()];
  }
  const children = getNamedChildren(node);
  return [
    ...children.map((child) => createOpeningTarget(child, 1)),
    ...children.flatMap(getNamedChildren).map((grandchild) => createOpeningTarget(grandchild, 2)),
  ];
}

/** Returns the target for the opening that leads into `nodeId`, or null where there is none. */
export function getOpeningTarget(nodeId) {
  if (nodeId === 'PHARYNX' || nodeId === 'CARINA') return null;
  return createOpeningTarget(getNode(nodeId === 'LARYNX' ? GLOTTIS_NODE_ID : nodeId), 1);
}

export function getLesionTarget({ nodeId, center, normal, aimPoint, heightMm, radiusMm }) {
  return createSphereTarget({
    id: 'lesion',
    kind: 'lesion',
    center: aimPoint,
    radiusMm: LESION_RING_FRACTION * radiusMm,
    outward: vec3.negate([], normal),
    sightPoints: [vec3.scaleAndAdd([], center, normal, heightMm), aimPoint],
    ancestorIds: getRoute(nodeId).map(({ id }) => id),
  });
}
