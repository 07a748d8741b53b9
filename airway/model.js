import { vec3 } from 'gl-matrix';

import { MM_PER_CM } from '../utils/units';
import { MEMBRANOUS_IDS } from './anatomy';
import { SUBGLOTTIS_LENGTH_MM } from './larynx';
import { createOpening, findEntranceDepth } from './opening';
import { createTube } from './tube';
import { createCapsule } from './tubeDistance';
import { parseAirwayRecords } from './validation';

const NEIGHBOR_EDGE_COUNT = 3;

let model = null;

function getForkOffset(record, childCount) {
  if (record.id === 'LARYNX') return SUBGLOTTIS_LENGTH_MM;
  return childCount === 1 ? 0 : undefined;
}

/** Creates the node for `record` and its descendants, appending them to `nodes` depth first. */
function createSubtree(record, parent, records, nodes) {
  const childRecords = records.filter(({ parentId }) => parentId === record.id);
  const isBranch = records.filter(({ parentId }) => parentId === record.parentId).length > 1;
  const radiusMm = record.diameterMm / 2;
  const tube = createTube(parent?.tube, {
    direction: vec3.normalize([], record.direction),
    lengthMm: record.lengthCm * MM_PER_CM,
    radiusMm,
    membraneWeight: MEMBRANOUS_IDS.includes(record.id) ? 1 : 0,
    isBranch,
    forkOffsetMm: getForkOffset(record, childRecords.length),
  });
  const startDepthMm = tube.points[0].depthMm;
  const branchPointDepthMm = tube.points[tube.points.length - 1].depthMm;
  const node = {
    ...record,
    parent,
    route: [],
    tube,
    radiusMm,
    startDepthMm,
    originDepthMm: isBranch ? parent.endDepthMm : startDepthMm,
    entranceDepthMm: startDepthMm,
    forkDepthMm: tube.fork.depthMm,
    endDepthMm: childRecords.length > 1 ? branchPointDepthMm : tube.fork.depthMm,
  };
  node.route = [...(parent?.route ?? []), node];
  nodes.push(node);
  node.children = childRecords.map((child) => createSubtree(child, node, records, nodes));
  return node;
}

/** The nodes within `NEIGHBOR_EDGE_COUNT` edges of `node`, nearest first. */
function findNeighbors(node) {
  const neighbors = new Set([node]);
  for (let edgeCount = 0; edgeCount < NEIGHBOR_EDGE_COUNT; edgeCount += 1) {
    for (const { parent, children } of [...neighbors]) {
      if (parent) neighbors.add(parent);
      children.forEach((child) => neighbors.add(child));
    }
  }
  return [...neighbors];
}

function completeNode(node) {
  const siblings = node.parent?.children.filter((child) => child !== node) ?? [];
  if (siblings.length > 0) {
    node.entranceDepthMm = findEntranceDepth(
      node.tube,
      siblings.map(({ tube }) => tube),
    );
  }
  node.opening = createOpening(node);
  node.neighbors = findNeighbors(node);
  node.neighborTubes = node.neighbors
    .filter(({ level }) => level !== 'upper')
    .map(({ tube }) => tube);
  node.tube.node = node;
}

/** Starts the tracheal wall below the subglottis, which the sculpted larynx provides. */
function trimSubglottis({ tube }, larynx) {
  const [{ start, end }] = tube.capsules;
  const depthMm = start.depthMm + SUBGLOTTIS_LENGTH_MM;
  const wallStart = { ...end, position: larynx.tube.endPosition, depthMm };
  tube.capsules = [createCapsule(wallStart, end)];
}

/** Validates the AirwayNode `input` records and installs the model that airway/ queries read. */
export function loadAirway(input) {
  const records = parseAirwayRecords(input);
  const nodes = [];
  createSubtree(
    records.find(({ parentId }) => parentId === null),
    null,
    records,
    nodes,
  );
  nodes.forEach(completeNode);
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const larynx = nodesById.get('LARYNX');
  trimSubglottis(nodesById.get('TRACHEA'), larynx);
  const { position, tangent, up } = larynx.tube.fork;
  const larynxFrame = {
    origin: position,
    right: vec3.cross([], tangent, up),
    anterior: up,
    caudal: tangent,
  };
  model = { nodes, nodesById, larynxFrame };
}

export function getModel() {
  if (!model) throw new Error('The airway model is not loaded: call loadAirway(records) first');
  return model;
}
