import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import EndoscopeView from '../../components/scope/EndoscopeView';
import KeepAwake from '../../components/ui/KeepAwake';
import { filterEvents } from '../../simulation/events';
import { createKey, RECORD_KINDS } from '../../storage/keys';
import { formatDuration } from '../../utils/format';
import { pressByLabel, pressByTestId, pressElement } from '../support/buttons';
import { createSessionEntries, playCarelessExam, playEmptyExam } from '../support/playedSessions';
import { flushPromises } from '../support/renderApp';
import { LAYOUT_WIDTH, layOutViews, renderStoredResults } from '../support/resultsControls';

let session;
let app;

beforeAll(() => {
  session = playCarelessExam();
});

const getSnapshot = () => screen.UNSAFE_getByType(EndoscopeView).props.channel.getSnapshot();
const getPositionMs = () => getSnapshot().timeMs;

async function openReplayWith(element) {
  await pressElement(element);
  layOutViews(['replay-view-box', 'replay-scrubber']);
  await flushPromises();
}

async function openLastMoment(eventType) {
  app = await renderStoredResults([session]);
  await pressByTestId(`timeline-filter-${eventType}`);
  await openReplayWith(screen.getAllByTestId('timeline-row').at(-1));
}

function dragScrubberTo(fraction) {
  const x = fraction * LAYOUT_WIDTH;
  const events = [
    { x: 0, state: State.BEGAN },
    { x: 0, state: State.ACTIVE },
    { x },
    { x, state: State.END },
  ];
  act(() => fireGestureHandler(getByGestureTestId('replay-scrubber'), events));
}

describe('a replay opened from the start', () => {
  beforeEach(async () => {
    app = await renderStoredResults([session]);
    await openReplayWith(screen.getByTestId('replay-button'));
  });

  test('keeps the screen on only while it plays', async () => {
    expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();
    await pressByLabel('Pause');
    expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
  });

  test('plays at once in real time', async () => {
    await app.advanceTime(2200);
    expect(getPositionMs()).toBe(2200);
    expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:02');
  });

  test('holds its position while paused and continues from it', async () => {
    await app.advanceTime(1000);
    await pressByLabel('Pause');
    await app.advanceTime(5000);
    await pressByLabel('Play');
    await app.advanceTime(1000);
    expect(getPositionMs()).toBe(2000);
  });

  test('plays faster after a tap on the speed', async () => {
    await pressByLabel('Speed 1 times');
    await app.advanceTime(1000);
    expect(getPositionMs()).toBe(2000);
  });

  test('does not play in the background', async () => {
    await app.changeAppState('background');
    await app.advanceTime(5000);
    expect(getPositionMs()).toBe(0);
  });

  test('requests no frame once it is closed', async () => {
    await app.advanceTime(2000, 500);
    await pressByLabel('Back');
    expect(app.clock.countPendingCallbacks()).toBe(0);
  });

  test('follows a drag on the scrubber and plays on from there', async () => {
    dragScrubberTo(0.5);
    await app.advanceTime(1000);
    expect(getPositionMs()).toBeCloseTo(session.elapsedMs / 2 + 1000);
  });

  test('stays paused after a drag that began paused', async () => {
    await pressByLabel('Pause');
    dragScrubberTo(0.5);
    await app.advanceTime(1000);
    expect(getPositionMs()).toBeCloseTo(session.elapsedMs / 2);
  });

  test('ends on the pose at which the run ended', () => {
    dragScrubberTo(1.2);
    getSnapshot().scope.position.forEach((coordinate, axis) => {
      expect(coordinate).toBeCloseTo(session.scope.position[axis], 0);
    });
  });

  test('stops at the end and offers to start again', async () => {
    dragScrubberTo(0.98);
    await app.advanceTime(10000, 500);
    expect(getPositionMs()).toBe(session.elapsedMs);
    await pressByLabel('Play from the start');
    expect(getPositionMs()).toBe(0);
  });

  test('can be scrubbed with a screen reader', () => {
    const scrubber = screen.getByRole('adjustable', { name: 'Position in the run' });
    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(scrubber).toHaveAccessibilityValue({
      text: `00:05 of ${formatDuration(session.elapsedMs)}`,
    });
  });

  test('marks each kind of event on the scrubber', () => {
    expect(screen.getAllByTestId(/^marks-(spray|dose|contact|biopsy)$/)).toHaveLength(4);
  });

  test('steps forward through the events, with the readouts of each', async () => {
    await pressByLabel('Next event');
    await pressByLabel('Next event');
    expect(screen.getByTestId('latest-event')).toHaveTextContent(/SpO₂ fell below 90%/);
    expect(screen.getByTestId('spo2-level')).toHaveTextContent('89');
  });

  test('steps back past the event that has only just played', async () => {
    await pressByLabel('Next event');
    await pressByLabel('Next event');
    await app.advanceTime(200);
    await pressByLabel('Previous event');
    expect(screen.getByTestId('latest-event')).toHaveTextContent(/Patient sedated/);
  });

  test('goes back five seconds', async () => {
    await app.advanceTime(7000, 500);
    await pressByLabel('Back 5 seconds');
    expect(getPositionMs()).toBe(2000);
  });
});

describe('a replay opened from the timeline', () => {
  test('plays the approach to a contact and stops on it', async () => {
    await openLastMoment('contact');
    const contactMs = filterEvents(session.events, 'contact').at(-1).tMs;
    expect(getPositionMs()).toBe(contactMs - 3000);
    await app.advanceTime(5000);
    expect(getPositionMs()).toBe(contactMs);
    expect(getSnapshot().effects.contact).toBe(1);
  });

  test('names the location and counts the contacts up to that moment', async () => {
    await openLastMoment('contact');
    await app.advanceTime(5000);
    expect(screen.getByTestId('current-node')).toHaveTextContent('Trachea');
    expect(screen.getByTestId('contact-count')).toHaveTextContent('2');
  });

  test('stops on a biopsy with the forceps out', async () => {
    await openLastMoment('biopsy');
    await app.advanceTime(5000);
    expect(getSnapshot().effects.forceps.progress).toBeGreaterThan(0.3);
    expect(screen.getByTestId('latest-event')).toHaveTextContent(/Biopsy taken/);
  });

  test('plays on past the moment', async () => {
    await openLastMoment('contact');
    await app.advanceTime(5000);
    const momentMs = getPositionMs();
    await pressByLabel('Play');
    await app.advanceTime(1000);
    expect(getPositionMs()).toBe(momentMs + 1000);
  });
});

test('a run of no length opens at its end', async () => {
  await renderStoredResults([playEmptyExam()]);
  await openReplayWith(screen.getByTestId('replay-button'));
  expect(screen.getByTestId('latest-event')).toHaveTextContent('No event yet');
  expect(screen.getByLabelText('Play from the start')).toBeOnTheScreen();
});

test.each([
  ['missing', {}],
  ['truncated', { replayText: '{"schemaVersion":1,"data":{"node' }],
])('a %s replay says so and leads back to Results', async (_, { replayText }) => {
  const entries = createSessionEntries([session]);
  const replayKey = createKey(RECORD_KINDS.replay, session.id);
  delete entries[replayKey];
  if (replayText) entries[replayKey] = replayText;
  await renderStoredResults([], { entries });
  await pressByLabel('Replay');
  expect(screen.getByText('No replay for this run')).toBeOnTheScreen();
  await pressByLabel('Back to results');
  expect(screen.getByTestId('total-score')).toBeOnTheScreen();
});
