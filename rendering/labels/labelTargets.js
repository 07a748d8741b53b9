// A target is something in the airway that can carry a label:
// { id, kind, center, radiusMm, rim | null, outward, sightPoints, generation, ancestorIds }.
// `outward` is the preferred direction from the centre to the label, in airway coordinates.
import { vec3 } from 'gl-matrix';

import { LARYNX_LANDMARKS } from '../../airway/larynx';
import { toAirwayPoint } from '../../airway/larynxFrame';
import { getNode } from '../../airway/tree';

export const LESION_TARGET_ID = 'lesion';
const GLOTTIS_NODE_ID = 'TRACHEA';
/** Nodes that continue their parent. Their children are labelled as the parent's. */
const UNNAMED_NODE_IDS = ['CARINA', 'R_BASAL_DISTAL'];
/** The second sight point lies this fraction of the radius from the centre toward the spur. */
const SPUR_SIDE_FRACTION = 0.65;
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
  // A side branch is first seen on its spur side, while the near lip still hides its centre.
  const towardSpur = vec3.scaleAndAdd([], outward, axis, -vec3.dot(outward, axis));
  vec3.normalize(towardSpur, towardSpur);
  const spurSidePoint = vec3.scaleAndAdd([], center, towardSpur, -SPUR_SIDE_FRACTION * radiusMm);
  return {
    id: node.id,
    kind: node.id === GLOTTIS_NODE_ID ? 'glottis' : 'opening',
    isSegment: node.level === 'segmental',
    center,
    radiusMm,
    rim,
    outward,
    sightPoints: generation === 1 ? [center, spurSidePoint] : [center],
    generation,
    ancestorIds: node.route.slice(0, -1).map(({ id }) => id),
  };
}

function createPointTarget(id, kind, center, radiusMm, outward, sightPoints) {
  return {
    id,
    kind,
    center,
    radiusMm,
    rim: null,
    outward,
    sightPoints,
    generation: 1,
    ancestorIds: [],
  };
}

function createLandmarkTargets() {
  return Object.entries(LARYNX_LANDMARKS).map(([name, larynxPoint]) => {
    const center = toAirwayPoint(larynxPoint);
    return {
      ...createPointTarget(name, 'landmark', center, 0, getLarynxDirection(name), [center]),
      ancestorIds: [GLOTTIS_NODE_ID],
    };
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

export function getLesionTarget(lesion) {
  const top = vec3.scaleAndAdd([], lesion.center, lesion.normal, lesion.heightMm);
  const outward = vec3.negate([], lesion.normal);
  return createPointTarget(LESION_TARGET_ID, 'lesion', lesion.aimPoint, lesion.radiusMm, outward, [
    top,
    lesion.aimPoint,
  ]);
}
