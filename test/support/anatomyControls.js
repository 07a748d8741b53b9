import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createDiagramGeometry } from '../../components/diagram/diagramGeometry';
import { pressByTestId } from './buttons';
import { getDrawnSnapshot } from './procedureDriver';
import { flushPromises, renderApp } from './renderApp';

const DIAGRAM_LAYOUT_WIDTH = 320;

export async function openExploration(options) {
  const app = await renderApp(options);
  await pressByTestId('exploration-tile');
  return app;
}

export async function jumpToNode(nodeId) {
  await pressByTestId('jump-button');
  await pressByTestId(`jump-${nodeId}`);
}

/** Returns the scope that the foremost endoscopic view shows. Tests only read it. */
export function readScope() {
  return getDrawnSnapshot().scope;
}

/** Lays out the screen's `FittedDiagram` and taps the middle of the branch of `nodeId`. */
export async function tapDiagramBranch(nodeId) {
  const layout = { width: DIAGRAM_LAYOUT_WIDTH };
  fireEvent(screen.getByTestId('fitted-diagram'), 'layout', { nativeEvent: { layout } });
  const { width, height } = StyleSheet.flatten(screen.getByTestId('airway-diagram').props.style);
  const geometry = createDiagramGeometry(width, height, () => '');
  const [locationX, locationY] = geometry.branchById[nodeId].midpoint;
  const tapArea = screen.getByTestId('diagram-tap-area');
  fireEvent(tapArea, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(tapArea);
  await flushPromises();
}
