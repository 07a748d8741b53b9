import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { flushPromises, renderApp } from './renderApp';

export async function pressElement(element) {
  fireEvent.press(element);
  await flushPromises();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Launches the app with the options of `renderApp` and opens History, with its chart laid out. */
export async function renderHistory(options) {
  const app = await renderApp(options);
  await pressElement(screen.getByTestId('history-tile'));
  const chart = screen.queryByTestId('history-chart');
  if (chart) fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });
  return app;
}

export function getChartPoints() {
  return screen.queryAllByTestId('chart-point', { includeHiddenElements: true });
}

export function getRowLabels() {
  return screen.queryAllByTestId('history-row').map((row) => row.props.accessibilityLabel);
}

/** Swipes the row at `rowIndex` to the left, which reveals its Delete button. */
export async function swipeRow(rowIndex) {
  let ancestor = screen.getAllByTestId('history-row')[rowIndex];
  while (ancestor.props.gesture?.handlerName !== 'PanGestureHandler') ancestor = ancestor.parent;
  const swipeEvents = [0, -20, -60, -100].map((translationX) => ({ translationX }));
  act(() => fireGestureHandler(ancestor.props.gesture, swipeEvents));
  await flushPromises();
}
