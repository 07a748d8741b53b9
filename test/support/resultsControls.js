import { fireEvent, screen } from '@testing-library/react-native';

import { pressElement } from './buttons';
import { renderHistory } from './historyControls';
import { createSessionEntries } from './playedSessions';

export const LAYOUT_WIDTH = 308;

/** Reports a square layout to each view that draws only once it has been measured. */
export function layOutViews(testIDs) {
  const layout = { width: LAYOUT_WIDTH, height: LAYOUT_WIDTH };
  for (const testID of testIDs) {
    fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } });
  }
}

export function openNewestRun() {
  return pressElement(screen.getAllByTestId('history-row')[0]);
}

/** Launches the app with `sessions` stored, oldest first, and opens the last one from History. */
export async function renderStoredResults(sessions, appOptions) {
  const app = await renderHistory({ entries: createSessionEntries(sessions), ...appOptions });
  await openNewestRun();
  layOutViews(['fitted-diagram', 'vitals-chart']);
  return app;
}
