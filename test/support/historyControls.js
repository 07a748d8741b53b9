import { fireEvent, screen } from '@testing-library/react-native';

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
