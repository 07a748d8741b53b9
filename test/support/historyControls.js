import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Lets writes finish, and the chart set its axis labels, which it does a frame after rendering. */
function waitForFrame() {
  return act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForFrame();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Launches the app with the options of `renderApp` and opens History, with its chart laid out. */
export async function renderHistory(options) {
  const app = await renderApp(options);
  await pressElement(screen.getByTestId('history-tile'));
  const chart = screen.queryByTestId('history-chart');
  if (chart) fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340, height: 180 } } });
  await waitForFrame();
  return app;
}

export function getChartPoints() {
  return screen.queryAllByTestId('chart-point', { includeHiddenElements: true });
}

export function getRowLabels() {
  return screen.queryAllByTestId('history-row').map((row) => row.props.accessibilityLabel);
}
