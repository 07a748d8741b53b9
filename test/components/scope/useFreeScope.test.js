import { act } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';

import useFreeScope from '../../../components/scope/useFreeScope';
import { createScopeAt } from '../../../simulation/scope';
import { createTour } from '../../../simulation/tour';
import { createViewpointScope } from '../../../simulation/viewpoint';
import { renderScope } from '../../support/renderScope';

const TOUR_TIMEOUT_MS = 30000;

function FreeScope({ ref, isPaused }) {
  const freeScope = useFreeScope({
    createInitialScope: () => createScopeAt('TRACHEA', 80),
    isPaused,
  });
  useImperativeHandle(ref, () => freeScope);
  return null;
}

async function renderFreeScope(settings) {
  const ref = createRef();
  const app = await renderScope(<FreeScope ref={ref} />, settings);
  return { ...app, ref, channel: ref.current.channel };
}

async function advanceIntoWall({ channel, advanceTime }) {
  channel.angulate(80);
  channel.hold('advance');
  await advanceTime(3000);
}

test('a contact tints the view and vibrates once', async () => {
  const app = await renderFreeScope();
  await advanceIntoWall(app);

  expect(app.channel.getSnapshot().effects.contact).toBeGreaterThan(0);
  expect(app.haptics.playContact).toHaveBeenCalledTimes(1);
});

test('a contact does not vibrate while haptics are off', async () => {
  const app = await renderFreeScope({ haptics: false });
  await advanceIntoWall(app);

  expect(app.haptics.playContact).not.toHaveBeenCalled();
});

test('input given during a pause is discarded', async () => {
  const { ref, channel, rerender, advanceTime } = await renderFreeScope();
  await rerender(<FreeScope ref={ref} isPaused />);
  channel.rotate(40);
  await rerender(<FreeScope ref={ref} />);
  await advanceTime(100);

  expect(channel.getSnapshot().scope.rotationDeg).toBe(0);
});

test('setScope publishes the pose and its node without waiting for a frame', async () => {
  const { ref, channel } = await renderFreeScope();
  const scope = createViewpointScope('R_B1');
  act(() => ref.current.setScope(scope));

  expect(channel.getSnapshot().scope).toBe(scope);
  expect(ref.current.nodeId).toBe('R_UPPER');
});

test('a tour travels to its viewpoint and ends', async () => {
  const { ref, advanceTime } = await renderFreeScope();
  act(() => ref.current.playTour(createTour('R_B1')));
  await advanceTime(TOUR_TIMEOUT_MS);

  expect(ref.current).toMatchObject({ nodeId: 'R_UPPER', isTouring: false });
});

test("the learner's input cancels a tour", async () => {
  const { ref, channel, advanceTime } = await renderFreeScope();
  act(() => ref.current.playTour(createTour('R_B1')));
  channel.rotate(5);
  await advanceTime(TOUR_TIMEOUT_MS);

  expect(ref.current.isTouring).toBe(false);
  expect(ref.current.nodeId).toBe('CARINA');
});
