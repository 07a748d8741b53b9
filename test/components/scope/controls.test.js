import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { computePadTravel } from '../../../components/scope/controls/controlMapping';
import EndoscopeView from '../../../components/scope/EndoscopeView';
import ScopeLayout from '../../../components/scope/ScopeLayout';
import useFreeScope from '../../../components/scope/useFreeScope';
import { createScopeAt } from '../../../simulation/scope';
import { renderScope } from '../../support/renderScope';
import {
  dragPad,
  dragPadThrough,
  dragRing,
  dragView,
  pressHold,
  releaseHold,
  tapControl,
} from '../../support/scopeControls';

const FRAME_MS = 50;
const START_DEPTH_MM = 80;

function FreeScopeScreen(layoutProps) {
  const { channel } = useFreeScope({
    createInitialScope: () => createScopeAt('TRACHEA', START_DEPTH_MM),
  });
  return (
    <ScopeLayout
      channel={channel}
      renderView={(size) => <EndoscopeView channel={channel} size={size} isSteerable />}
      {...layoutProps}
    />
  );
}

const getChannel = () => screen.UNSAFE_getByType(ScopeLayout).props.channel;
const getScope = () => getChannel().getSnapshot().scope;

function performAccessibilityAction(testID, actionName) {
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Renders the controls, performs `interact` and returns the scope one frame later. */
async function steerWith(interact, settings) {
  const app = await renderScope(<FreeScopeScreen />, settings);
  await interact(app);
  await app.advanceTime(FRAME_MS);
  return getScope();
}

describe('the pad', () => {
  test('bends the tip up on an upward drag', async () => {
    const scope = await steerWith(() => dragPadThrough([-computePadTravel(40)]));

    expect(scope.angulationDeg).toBeCloseTo(40);
  });

  test('bends the tip down on an upward drag in the lever direction', async () => {
    const scope = await steerWith(() => dragPad(0, 40), { leverDirection: 'lever' });

    expect(scope.angulationDeg).toBeCloseTo(-40);
  });

  test('needs half the travel at sensitivity 2', async () => {
    const scope = await steerWith(() => dragPadThrough([-computePadTravel(40) / 2]), {
      sensitivity: 2,
    });

    expect(scope.angulationDeg).toBeCloseTo(40);
  });

  test('is finer near neutral than far from it', () => {
    const nearTravelPt = computePadTravel(20) - computePadTravel(10);
    const farTravelPt = computePadTravel(130) - computePadTravel(120);

    expect(nearTravelPt).toBeGreaterThan(2 * farTravelPt);
  });

  test('holds neutral through its detent, with one haptic tick', async () => {
    const app = await renderScope(<FreeScopeScreen />);
    dragPad(0, 20);
    const neutralPt = computePadTravel(20);
    dragPadThrough([neutralPt - 3, neutralPt, neutralPt + 3]);
    await app.advanceTime(FRAME_MS);

    expect(getScope().angulationDeg).toBeCloseTo(0);
    expect(app.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('leaves its detent in small moves', async () => {
    const scope = await steerWith(() => dragPadThrough([-2, -4, -6, -8]));

    expect(scope.angulationDeg).toBeGreaterThan(0);
  });

  test('responds at once on reversing from its limit', async () => {
    const scope = await steerWith(() => dragPadThrough([-400, -390]));

    expect(scope.angulationDeg).toBeGreaterThan(150);
    expect(scope.angulationDeg).toBeLessThan(170);
  });

  test('returns to neutral on a tap', async () => {
    const scope = await steerWith(async (app) => {
      dragPad(0, -70);
      await app.advanceTime(FRAME_MS);
      tapControl('angulation-pad');
    });

    expect(scope.angulationDeg).toBeCloseTo(0);
  });

  test('is adjustable with a screen reader, which hears the new angle', async () => {
    const app = await renderScope(<FreeScopeScreen />);
    performAccessibilityAction('angulation-pad', 'decrement');
    await app.advanceTime(1000);

    expect(screen.getByRole('adjustable', { name: 'Angulation' })).toHaveAccessibilityValue({
      text: '10° down',
    });
  });
});

describe('the ring', () => {
  test.each([70, -160])('rotates the scope by a circular drag of %i°', async (deltaDeg) => {
    const scope = await steerWith(() => dragRing(deltaDeg));

    expect(scope.rotationDeg).toBeCloseTo(deltaDeg);
  });

  test('is scaled by the sensitivity', async () => {
    const scope = await steerWith(() => dragRing(80), { sensitivity: 0.5 });

    expect(scope.rotationDeg).toBeCloseTo(40);
  });

  test('returns to neutral on a tap', async () => {
    const scope = await steerWith(() => {
      dragRing(120);
      tapControl('rotation-ring');
    });

    expect(scope.rotationDeg).toBeCloseTo(0);
  });

  test('is adjustable with a screen reader', async () => {
    const scope = await steerWith(() => performAccessibilityAction('rotation-ring', 'increment'));

    expect(scope.rotationDeg).toBe(15);
  });
});

test('a drag on the view rotates horizontally and angulates vertically', async () => {
  const scope = await steerWith(() => dragView({ rotationDeltaDeg: 30, angulationDeltaDeg: 20 }));

  expect(scope.rotationDeg).toBeCloseTo(30);
  expect(scope.angulationDeg).toBeCloseTo(20);
});

describe('a hold', () => {
  test.each([
    ['advance-button', 5],
    ['withdraw-button', -5],
  ])('on %s moves the tip %i mm in a second and stops on release', async (testID, expectedMm) => {
    const app = await renderScope(<FreeScopeScreen />);
    pressHold(testID);
    await app.advanceTime(1000);
    releaseHold(testID);
    await app.advanceTime(1000);

    expect(getScope().depthMm - START_DEPTH_MM).toBeCloseTo(expectedMm, 1);
  });

  test.each([
    ['the screen is disabled', (app) => app.rerender(<FreeScopeScreen isDisabled />)],
    ['Advance is blocked', (app) => app.rerender(<FreeScopeScreen isAdvanceDisabled />)],
    ['a panel replaces it', (app) => app.rerender(<FreeScopeScreen panel={<></>} />)],
    ['the screen loses focus', (app) => app.blurScreen()],
    ['the app leaves the foreground', (app) => app.changeAppState('inactive')],
    ['the screen unmounts', (app) => app.unmount()],
  ])('is released when %s', async (description, interrupt) => {
    const app = await renderScope(<FreeScopeScreen />);
    const channel = getChannel();
    pressHold('advance-button');
    await interrupt(app);

    expect(channel.takeInput().motion).toBeNull();
  });

  test('on a blocked Advance is refused', async () => {
    const onRefused = jest.fn();
    await renderScope(<FreeScopeScreen isAdvanceDisabled onAdvanceRefused={onRefused} />);
    pressHold('advance-button');

    expect(onRefused).toHaveBeenCalledTimes(1);
    expect(getChannel().takeInput().motion).toBeNull();
  });

  test('moves the tip 3 mm when a screen reader activates it', async () => {
    const app = await renderScope(<FreeScopeScreen />);
    performAccessibilityAction('advance-button', 'activate');
    await app.advanceTime(2000, 10);

    expect(getScope().depthMm - START_DEPTH_MM).toBeCloseTo(3, 0);
  });
});

describe('a tool', () => {
  const createTool = (fields) => ({
    key: 'suction',
    label: 'Suction',
    testID: 'suction-button',
    onPress: jest.fn(),
    onDisabledPress: jest.fn(),
    ...fields,
  });

  test('is activated by a screen reader', async () => {
    const tool = createTool();
    await renderScope(<FreeScopeScreen tools={[tool]} />);
    performAccessibilityAction('suction-button', 'activate');

    expect(tool.onPress).toHaveBeenCalledTimes(1);
  });

  test("is activated by VoiceOver's double tap", async () => {
    const tool = createTool();
    await renderScope(<FreeScopeScreen tools={[tool]} />);
    fireEvent(screen.getByTestId('suction-button'), 'accessibilityTap');

    expect(tool.onPress).toHaveBeenCalledTimes(1);
  });

  test('reports a tap while it is disabled, instead of acting', async () => {
    const tool = createTool({ isDisabled: true });
    await renderScope(<FreeScopeScreen tools={[tool]} />);
    tapControl('suction-button');

    expect(tool.onDisabledPress).toHaveBeenCalledTimes(1);
    expect(tool.onPress).not.toHaveBeenCalled();
  });

  test('is the only highlighted control when the guide names it', async () => {
    await renderScope(<FreeScopeScreen tools={[createTool()]} highlightedControl="suction" />);

    expect(screen.getAllByTestId(/-highlight$/).map(({ props }) => props.testID)).toEqual([
      'suction-button-highlight',
    ]);
  });
});

test.each(['angulation-readout', 'rotation-readout'])(
  'a view around %s keeps touches from it, since a touched TextInput cancels gestures on Android',
  async (testID) => {
    await renderScope(<FreeScopeScreen />);
    let frame = screen.getByTestId(testID, { includeHiddenElements: true });
    while (frame.type !== View) frame = frame.parent;

    expect(StyleSheet.flatten(frame.props.style).pointerEvents).toBe('none');
  },
);

test('only Android is given actions without a label, whose names iOS would read out', async () => {
  await renderScope(<FreeScopeScreen />);
  const unlabelledNames = ['angulation-pad', 'advance-button']
    .flatMap((testID) => screen.getByTestId(testID).props.accessibilityActions)
    .filter(({ label }) => !label)
    .map(({ name }) => name);

  expect(unlabelledNames).toEqual(
    Platform.select({ ios: [], android: ['increment', 'decrement', 'activate'] }),
  );
});

test('steering while advancing makes no React commit', async () => {
  const onRender = jest.fn();
  const app = await renderScope(
    <Profiler id="scope" onRender={onRender}>
      <FreeScopeScreen />
    </Profiler>,
  );
  await app.advanceTime(1000);
  onRender.mockClear();
  pressHold('advance-button');
  for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
    dragRing(2);
    dragView({ angulationDeltaDeg: 0.5 });
    await app.advanceTime(FRAME_MS);
  }

  expect(getScope().rotationDeg).toBeCloseTo(40);
  expect(onRender).not.toHaveBeenCalled();
});

test('unmounting leaves no frame, timer or listener behind', async () => {
  const app = await renderScope(<FreeScopeScreen />);
  dragRing(30);
  performAccessibilityAction('advance-button', 'activate');
  await app.advanceTime(FRAME_MS);
  app.unmount();

  expect(app.clock.countPendingCallbacks()).toBe(0);
  expect(app.appState.countListeners()).toBe(0);
});
