import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { pressByName } from '../support/buttons';
import { getChartPoints, getRowLabels, renderHistory } from '../support/historyControls';
import { flushPromises } from '../support/renderApp';
import { createRunEntries } from '../support/storedRuns';

// Swipeable measures how far a row opens, and Jest has no layout.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

async function swipeRow(rowIndex) {
  const row = screen.getAllByTestId('history-row')[rowIndex];
  let detector = row;
  while (detector.props.gesture?.handlerName !== 'PanGestureHandler') detector = detector.parent;
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 100 } } });
  const swipeEvents = [0, -20, -60, -100].map((translationX) => ({ translationX, velocityX: 0 }));
  act(() => fireGestureHandler(detector.props.gesture, swipeEvents));
  await flushPromises();
}

test('swiping one of three runs away and confirming leaves two and updates the chart', async () => {
  const entries = createRunEntries([{ total: 50 }, { total: 70 }, { total: 90 }]);
  const app = await renderHistory({ entries });
  expect(getChartPoints()).toHaveLength(3);
  expect(screen.getByText('40 higher')).toBeOnTheScreen();

  await swipeRow(0);
  await pressByName('Delete');
  expect(screen.getByText('Delete this run?')).toBeOnTheScreen();
  await pressByName('Delete');

  const expectedLabels = [expect.stringContaining('Score 70'), expect.stringContaining('Score 50')];
  expect(getRowLabels()).toEqual(expectedLabels);
  expect(getChartPoints()).toHaveLength(2);
  expect(screen.getByText('20 higher')).toBeOnTheScreen();

  app.unmount();
  await renderHistory({ keyValueStore: app.keyValueStore });
  expect(getRowLabels()).toEqual(expectedLabels);
});
