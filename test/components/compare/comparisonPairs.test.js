import { findPair } from '../../../components/compare/comparisonPairs';

test.each([
  ['R_B2', ['R_B2', 'L_B1_2']],
  ['L_B4', ['R_B4', 'L_B4']],
  ['R_B7', ['R_BASAL', 'L_BASAL']],
  ['L_LINGULA', ['R_MIDDLE', 'L_LINGULA']],
  ['R_UPPER', ['R_UPPER', 'L_UPPER_DIVISION']],
  ['R_INTERMEDIUS', ['R_MAIN', 'L_MAIN']],
])('%s selects the pair %j', (nodeId, expectedNodeIds) => {
  const { R, L } = findPair(nodeId);
  expect([R.nodeId, L.nodeId]).toEqual(expectedNodeIds);
});
