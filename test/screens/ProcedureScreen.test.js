import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';

import { getNode } from '../../airway/tree';
import {
  getDrawnSnapshot,
  getReadout,
  holdFor,
  startCase,
  steerToNode,
  tapTool,
  waitIdle,
} from '../support/procedureDriver';

const SIDE_NAMES = { R: 'right', L: 'left' };

describe('an unguided case', () => {
  test('opens with a brief that names the side of the lesion', async () => {
    await startCase();
    const sideName = SIDE_NAMES[getNode(getDrawnSnapshot().lesion.nodeId).side];
    expect(screen.getByTestId('case-brief')).toHaveTextContent(`in the ${sideName} lung`, {
      exact: false,
    });
  });

  test('enlarged status text has no fixed line height, which a phone cannot shrink', async () => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, fontScale: 1.3 } });
    await startCase();
    const { style, adjustsFontSizeToFit } = screen.getByTestId('case-brief').props;
    act(() => Dimensions.set({ window }));

    expect(adjustsFontSizeToFit).toBe(true);
    expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
  });

  test('the spray tool is for the throat before insertion, then names its zones', async () => {
    const app = await startCase();
    expect(screen.getByText('Spray pharynx/larynx')).toBeOnTheScreen();
    await steerToNode(app, 'TRACHEA');
    await app.advanceTime(200);
    expect(screen.getByLabelText('Lidocaine spray: Trachea')).toBeOnTheScreen();
  });

  test('a dose comes with the note that it is not dosing guidance', async () => {
    await startCase();
    await tapTool('midazolam-button');
    expect(screen.getByTestId('notice')).toHaveTextContent(/This is not dosing guidance/);
  });

  test('Wait 30 s is offered while a dose rises, and moves the timer', async () => {
    await startCase();
    expect(screen.queryByTestId('wait-button')).toBeNull();
    await tapTool('midazolam-button');
    await tapTool('wait-button');
    expect(getReadout('elapsed-time')).toHaveTextContent('00:30');
  });

  test('Wait 30 s is offered with the mini-map off too', async () => {
    await startCase({ settings: { showMiniMap: false } });
    expect(screen.queryByTestId('airway-diagram')).toBeNull();
    await tapTool('midazolam-button');
    expect(screen.getByTestId('wait-button')).toBeOnTheScreen();
  });

  test('the disabled forceps say why when tapped', async () => {
    await startCase();
    await tapTool('forceps-button');
    expect(screen.getByText('Forceps need the lesion in view within 2 cm')).toBeOnTheScreen();
  });

  test('a notice is announced to screen readers', async () => {
    await startCase();
    await tapTool('spray-button');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Lidocaine sprayed: Pharynx and larynx',
    );
  });

  test('with labels off, the location is named only once confirmed', async () => {
    const app = await startCase({ settings: { labelsDefault: false } });
    await steerToNode(app, 'TRACHEA');
    await app.advanceTime(200);
    expect(getReadout('current-node')).toHaveTextContent('Where are you?');
    await waitIdle(app, 2000);
    expect(getReadout('current-node')).toHaveTextContent('Trachea');
  });

  test.each([-3600000, 3600000])('a system clock change of %i ms leaves the timer', async (ms) => {
    const app = await startCase();
    await waitIdle(app, 3000);
    app.clock.shiftEpoch(ms);
    await waitIdle(app, 2000);
    expect(getReadout('elapsed-time')).toHaveTextContent('00:05');
  });
});

describe('a guided case', () => {
  test('shows the step and highlights its control', async () => {
    await startCase({ isGuided: true });
    expect(screen.getByTestId('guide-instruction')).toHaveTextContent(/^Step 1 of 11/);
    expect(screen.getByTestId('spray-button-highlight')).toBeOnTheScreen();

    await tapTool('spray-button');
    expect(screen.getByTestId('guide-instruction')).toHaveTextContent(/^Step 2 of 11/);
    expect(screen.getByTestId('midazolam-button-highlight')).toBeOnTheScreen();
  });

  test('keeps its instruction while a warning shows', async () => {
    const app = await startCase({ isGuided: true });
    await holdFor(app, 'advance-button', 200);
    expect(screen.getByText('Inserting without sedation')).toBeOnTheScreen();
    expect(screen.getByTestId('guide-instruction')).toBeOnTheScreen();
  });

  test('shows the case brief too', async () => {
    await startCase({ isGuided: true });
    expect(screen.getByTestId('case-brief')).toHaveTextContent(/CT shows a mass/);
  });
});
