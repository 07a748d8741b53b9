import { createScopeChannel } from '../../store/scopeChannel';

const SNAPSHOT = { scope: { rotationDeg: 30, angulationDeg: -10 }, timeMs: 0 };

test('deltas accumulate until a step takes them', () => {
  const channel = createScopeChannel();
  channel.rotate(5);
  channel.rotate(7);
  channel.angulate(-3);

  expect(channel.takeInput()).toMatchObject({ rotationDeltaDeg: 12, angulationDeltaDeg: -3 });
  expect(channel.takeInput()).toMatchObject({ rotationDeltaDeg: 0, angulationDeltaDeg: 0 });
});

test('a held motion applies to every step', () => {
  const channel = createScopeChannel();
  channel.hold('advance');
  channel.takeInput();

  expect(channel.takeInput().motion).toBe('advance');
});

test('the later of two holds applies until it is released', () => {
  const channel = createScopeChannel();
  channel.hold('advance');
  channel.hold('withdraw');
  expect(channel.takeInput().motion).toBe('withdraw');

  channel.release('withdraw');
  expect(channel.takeInput().motion).toBe('advance');
});

test('release without an argument releases both holds', () => {
  const channel = createScopeChannel();
  channel.hold('advance');
  channel.hold('withdraw');
  channel.release();

  expect(channel.takeInput().motion).toBeNull();
});

test('the commanded angles include deltas that no step has taken', () => {
  const channel = createScopeChannel();
  channel.publish(SNAPSHOT);
  channel.rotate(5);
  channel.angulate(4);

  expect(channel.getCommandedAngles()).toEqual({ rotationDeg: 35, angulationDeg: -6 });
});

test('a listener receives snapshots until it unsubscribes', () => {
  const channel = createScopeChannel();
  const listener = jest.fn();
  const unsubscribe = channel.subscribe(listener);
  channel.publish(SNAPSHOT);
  unsubscribe();
  channel.publish({ ...SNAPSHOT, timeMs: 16 });

  expect(listener.mock.calls).toEqual([[SNAPSHOT]]);
});
