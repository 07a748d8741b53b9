import { toAirwayPoint } from '../../airway/larynxFrame';
import { getWallMotion } from '../../rendering/wallMotion';

const EXPIRATION_MS = 1900;

function getMotion(aboveGlottisMm, timeMs, effects = {}) {
  return getWallMotion({
    camera: { position: toAirwayPoint([0, 0, -aboveGlottisMm]) },
    timeMs,
    effects,
  });
}

test('the cords close on expiration', () => {
  expect(getMotion(25, EXPIRATION_MS).cordClosure).toBeGreaterThan(
    getMotion(25, 0).cordClosure + 0.3,
  );
});

test('the cords stay open round the tip, even in a cough', () => {
  expect(getMotion(1, EXPIRATION_MS, { cough: 1 }).cordClosure).toBe(0);
});

test('a cough narrows the lumen more than a breath', () => {
  expect(getMotion(25, 0, { cough: 1 }).narrowing).toBeGreaterThan(
    3 * getMotion(25, EXPIRATION_MS).narrowing,
  );
});
