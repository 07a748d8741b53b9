import {
  getDrawnSnapshot,
  holdFor,
  readNumber,
  startCase,
  steerToNode,
} from '../support/procedureDriver';
import { dragPad } from '../support/scopeControls';

test('steering into the wall three times, over 1 s apart, counts 3 contacts', async () => {
  const app = await startCase();
  await steerToNode(app, 'CARINA');
  expect(readNumber('contact-count')).toBe(0);

  for (let attempt = 0; attempt < 3; attempt += 1) {
    dragPad(getDrawnSnapshot().scope.angulationDeg, 80);
    await holdFor(app, 'advance-button', 3000);
    await holdFor(app, 'withdraw-button', 1000);
  }

  expect(readNumber('contact-count')).toBe(3);
  expect(app.haptics.playContact).toHaveBeenCalledTimes(3);
});
