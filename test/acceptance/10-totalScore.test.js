import { screen } from '@testing-library/react-native';

import { getRoute } from '../../airway/tree';
import en from '../../locales/en.json';
import {
  endExam,
  getDrawnSnapshot,
  getReadout,
  readNumber,
  readSprayZoneNames,
  startCase,
  steerToLesion,
  steerToNode,
  tapTool,
  touchWall,
  waitIdle,
} from '../support/procedureDriver';

const EXAM_DURATION_MS = 600000;
const COUGH_SETTLE_MS = 3000;

/** Returns a function that sprays when the tool offers an unsprayed zone on the way to `nodeId`. */
function createPreSprayer(nodeId) {
  const zonesAhead = getRoute(nodeId).map((node) => node.anaesthesiaZone);
  const unsprayedNames = new Set(zonesAhead.map((zone) => en.anatomy.zones[zone]));
  unsprayedNames.delete(en.anatomy.zones.upper_airway);
  return async function sprayAhead() {
    const newNames = readSprayZoneNames().filter((name) => unsprayedNames.delete(name));
    if (newNames.length > 0) await tapTool('spray-button');
  };
}

test('600 s, 4 contacts, full pre-spraying and a hit total 20 + 24 + 30 + 10 = 84', async () => {
  const app = await startCase();
  const lesionNodeId = getDrawnSnapshot().lesion.nodeId;
  const beforeFrame = createPreSprayer(lesionNodeId);

  await tapTool('spray-button');
  await steerToNode(app, 'CARINA', { beforeFrame });
  for (let contactIndex = 0; contactIndex < 4; contactIndex += 1) {
    await touchWall(app);
    await waitIdle(app, COUGH_SETTLE_MS);
  }
  // The forceps may reach the lesion from outside its lobe, whose spray would then be wasted.
  await steerToNode(app, lesionNodeId, { beforeFrame });
  await steerToLesion(app);
  await tapTool('forceps-button');
  await waitIdle(app, EXAM_DURATION_MS - getDrawnSnapshot().timeMs);
  expect(getReadout('elapsed-time')).toHaveTextContent('10:00');
  expect(readNumber('contact-count')).toBe(4);

  await endExam();

  expect(screen.getByTestId('total-score')).toHaveTextContent('84');
});
