import { getDrawnSnapshot, startCase, steerToNode } from '../support/procedureDriver';
import { pressHold } from '../support/scopeControls';

const FRAME_MS = 20;
const MEASURED_SECONDS = 4;
const MAX_COMMITS_PER_SECOND = 10;

const mockOnCommit = jest.fn();
const mockOnScreenRender = jest.fn();

// The real screen, inside a Profiler and with its own renders counted.
jest.mock('../../screens/ProcedureScreen', () => {
  const { Profiler } = require('react');
  const { default: renderScreen } = jest.requireActual('../../screens/ProcedureScreen');
  return function ProfiledProcedureScreen(props) {
    mockOnScreenRender();
    return (
      <Profiler id="procedure" onRender={mockOnCommit}>
        {renderScreen(props)}
      </Profiler>
    );
  };
});

test('advancing commits at most 10 times a second and never renders the screen', async () => {
  const app = await startCase({ isGuided: true });
  await steerToNode(app, 'TRACHEA');
  const startDepthMm = getDrawnSnapshot().scope.depthMm;
  pressHold('advance-button');
  mockOnCommit.mockClear();
  mockOnScreenRender.mockClear();

  for (let elapsedMs = 0; elapsedMs < MEASURED_SECONDS * 1000; elapsedMs += FRAME_MS) {
    await app.advanceTime(FRAME_MS);
  }

  expect(getDrawnSnapshot().scope.depthMm).toBeGreaterThan(startDepthMm + 30);
  expect(mockOnCommit.mock.calls.length).toBeGreaterThan(0);
  expect(mockOnCommit.mock.calls.length).toBeLessThanOrEqual(
    MAX_COMMITS_PER_SECOND * MEASURED_SECONDS,
  );
  expect(mockOnScreenRender).not.toHaveBeenCalled();
});
