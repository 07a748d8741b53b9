import useFrameLoop from '../../../components/scope/useFrameLoop';
import { renderScope } from '../../support/renderScope';

function FrameLoop({ onFrame, isRunning = true }) {
  useFrameLoop(onFrame, isRunning);
  return null;
}

const sumDeltas = (onFrame) => onFrame.mock.calls.reduce((sumMs, [deltaMs]) => sumMs + deltaMs, 0);

test('reports the time between frames', async () => {
  const onFrame = jest.fn();
  const app = await renderScope(<FrameLoop onFrame={onFrame} />);
  await app.advanceTime(50, 20);

  expect(onFrame.mock.calls).toEqual([[20], [20], [10]]);
});

test('calls the callback of the latest render', async () => {
  const onFrame = jest.fn();
  const app = await renderScope(<FrameLoop onFrame={() => {}} />);
  await app.rerender(<FrameLoop onFrame={onFrame} />);
  await app.advanceTime(100);

  expect(sumDeltas(onFrame)).toBe(100);
});

test.each([
  [
    'paused',
    (app, onFrame) => app.rerender(<FrameLoop onFrame={onFrame} isRunning={false} />),
    (app, onFrame) => app.rerender(<FrameLoop onFrame={onFrame} />),
  ],
  [
    'in the background',
    (app) => app.changeAppState('background'),
    (app) => app.changeAppState('active'),
  ],
  ['behind another screen', (app) => app.blurScreen(), (app) => app.focusScreen()],
])('does not report time spent %s', async (description, stop, restart) => {
  const onFrame = jest.fn();
  const app = await renderScope(<FrameLoop onFrame={onFrame} />);
  await app.advanceTime(100);
  await stop(app, onFrame);
  await app.advanceTime(5000);
  await restart(app, onFrame);
  await app.advanceTime(100);

  expect(sumDeltas(onFrame)).toBe(200);
});
