import {
  countSegments,
  getLobeGroup,
  getNode,
  getNodeLabel,
  getNodes,
  getRoute,
  getSegments,
  getZoneRoot,
  hasNode,
  SEGMENT_TOTAL,
  ZONES,
} from '../../airway/tree';
import { toDegrees } from '../../utils/math';

const getIds = (nodes) => nodes.map(({ id }) => id);
const getAngleFromVertical = (id) => toDegrees(Math.acos(-getNode(id).direction[2]));

test('18 segmental bronchi supply 19 segments', () => {
  const segmentalNodes = getNodes().filter(({ level }) => level === 'segmental');
  expect([segmentalNodes.length, SEGMENT_TOTAL]).toEqual([18, 19]);
});

test('left B1+2 counts as two segments and a trunk as none', () => {
  expect(countSegments(['L_B1_2', 'L_B3', 'L_BASAL'])).toBe(3);
});

test('the left lung has no B7', () => {
  expect(hasNode('L_B7')).toBe(false);
});

test('exactly five nodes are lobar', () => {
  expect(getIds(getNodes().filter(({ level }) => level === 'lobar'))).toEqual([
    'R_UPPER',
    'R_MIDDLE',
    'R_LOWER',
    'L_UPPER',
    'L_LOWER',
  ]);
});

test('the right basal segments leave the trunk in turn', () => {
  const [b7, b8, b9] = ['R_B7', 'R_B8', 'R_B9'].map((id) => getNode(id).originDepthMm);
  expect(Math.min(b8 - b7, b9 - b8)).toBeGreaterThan(5);
});

test('the right main bronchus is steeper than the left', () => {
  expect(getAngleFromVertical('R_MAIN')).toBeLessThan(getAngleFromVertical('L_MAIN') - 5);
});

test('the right main bronchus is shorter than the left', () => {
  expect(getNode('R_MAIN').lengthCm).toBeLessThan(0.6 * getNode('L_MAIN').lengthCm);
});

test('no airway is wider than its parent', () => {
  expect(getIds(getNodes().filter((node) => node.radiusMm > node.parent?.radiusMm))).toEqual([]);
});

test('each segmental bronchus runs at least 1 cm past its entrance', () => {
  const lengthsMm = getSegments().map(
    ({ tube, entranceDepthMm }) => tube.points.at(-1).depthMm - entranceDepthMm,
  );
  expect(Math.min(...lengthsMm)).toBeGreaterThanOrEqual(10);
});

test('a route lists the nodes from the pharynx', () => {
  expect(getIds(getRoute('R_B1'))).toEqual([
    'PHARYNX',
    'LARYNX',
    'TRACHEA',
    'CARINA',
    'R_MAIN',
    'R_UPPER',
    'R_B1',
  ]);
});

test('each zone is entered through one node', () => {
  const zoneEntries = getNodes().filter(
    (node) => node.anaesthesiaZone !== node.parent?.anaesthesiaZone,
  );
  expect(getIds(zoneEntries).sort()).toEqual(getIds(ZONES.map(getZoneRoot)).sort());
});

test('the lingula shares the colour group of the middle lobe', () => {
  expect(['L_B4', 'R_B4', 'L_B3'].map(getLobeGroup)).toEqual(['middle', 'middle', 'upper']);
});

test('labels follow the language', () => {
  expect([getNodeLabel('R_B6', 'ja'), getNodeLabel('L_B1_2', 'en')]).toEqual(['右B6', 'Left B1+2']);
});
