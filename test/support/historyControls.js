import { fireEvent, screen } from '@testing-library/react-native';

import { pressByTestId, waitForFrame } from './buttons';
import { renderApp } from './renderApp';

/** Launches the app with the options of `renderApp` and opens History, with its chart laid out. */
export async function renderHistory(options) {
  const app = await renderApp(options);
  await pressByTestId('history-tile');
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
