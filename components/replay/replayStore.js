import { createStore } from 'zustand/vanilla';

import { FORCEPS_BITE_MS } from '../../simulation/effects';
import { openReplay } from '../../simulation/replay';
import { PUBLISH_INTERVAL_MS } from '../../store/procedureDisplay';
import { createScopeChannel } from '../../store/scopeChannel';
import { clamp } from '../../utils/math';
import { toWholeSeconds } from '../../utils/units';
import { getTimelineEvents } from '../run/timelineEvents';
import { countEventsUntil, summarizeEvents } from './replayMoment';

const SPEEDS = [1, 2, 4, 8, 0.5];
/** How much of the approach to a requested moment is played before stopping on it. */
const LEAD_IN_MS = 3000;
/** A biopsy is shown with the forceps open on the lesion, just before they bite. */
const FORCEPS_OPEN_MS = 0.8 * FORCEPS_BITE_MS;
/** While playing, "previous event" passes over an event this recent, so that it can be repeated. */
const PREVIOUS_EVENT_GRACE_MS = 1000;

/**
 * Plays the pose track `replay` of `run` from the start or, given `momentMs`, up to that moment.
 * Every frame goes to `channel`; the state changes at most once a `PUBLISH_INTERVAL_MS` of playback.
 */
export function createReplayStore({ run, replay, momentMs }) {
  const { durationMs, getSnapshotAt } = openReplay(run, replay);
  const channel = createScopeChannel();
  const eventTimesMs = getTimelineEvents(run.events).map(({ tMs }) => tMs);
  let positionMs = 0;
  let stopMs = durationMs;
  let unpublishedMs = 0;
  let wasPlayingBeforeScrub = false;

  function moveTo(timeMs) {
    positionMs = clamp(timeMs, 0, durationMs);
    channel.publish(getSnapshotAt(positionMs));
  }

  /** Omits the event totals while the count is `previousEventCount`, so they keep their identity. */
  function getDisplayedState(previousEventCount) {
    const { scope, vitals } = channel.getSnapshot();
    const eventCount = countEventsUntil(run.events, positionMs);
    return {
      ...(eventCount !== previousEventCount && summarizeEvents(run.events, eventCount)),
      ...vitals,
      eventCount,
      nodeId: scope.nodeId,
      elapsedSeconds: toWholeSeconds(positionMs),
      isAtEnd: positionMs === durationMs,
    };
  }

  if (momentMs === undefined) {
    moveTo(0);
  } else {
    const isBiopsy = run.events.some(({ type, tMs }) => type === 'biopsy' && tMs === momentMs);
    stopMs = Math.min(momentMs + (isBiopsy ? FORCEPS_OPEN_MS : 0), durationMs);
    moveTo(momentMs - LEAD_IN_MS);
  }

  return createStore((set, get) => {
    function publishState(isPlaying) {
      unpublishedMs = 0;
      set({ ...getDisplayedState(get().eventCount), isPlaying: isPlaying && positionMs < stopMs });
    }

    function seek(timeMs, isPlaying = get().isPlaying) {
      stopMs = durationMs;
      moveTo(timeMs);
      publishState(isPlaying);
    }

    return {
      ...getDisplayedState(),
      channel,
      durationMs,
      isPlaying: positionMs < stopMs,
      speed: SPEEDS[0],

      /** Advances playback by one frame of `deltaMs`. */
      step(deltaMs) {
        if (!get().isPlaying) return;
        moveTo(Math.min(positionMs + deltaMs * get().speed, stopMs));
        unpublishedMs += deltaMs;
        if (unpublishedMs >= PUBLISH_INTERVAL_MS || positionMs === stopMs) publishState(true);
      },

      play: () => seek(get().isAtEnd ? 0 : positionMs, true),
      pause: () => publishState(false),
      cycleSpeed: () => set({ speed: SPEEDS[(SPEEDS.indexOf(get().speed) + 1) % SPEEDS.length] }),
      seek,
      skip: (deltaMs) => seek(positionMs + deltaMs),

      /** Seeks and holds playback, which `endScrub` resumes. */
      beginScrub(timeMs) {
        wasPlayingBeforeScrub = get().isPlaying;
        seek(timeMs, false);
      },
      endScrub: () => publishState(wasPlayingBeforeScrub),

      seekPreviousEvent() {
        const graceMs = get().isPlaying ? PREVIOUS_EVENT_GRACE_MS * get().speed : 0;
        seek(eventTimesMs.filter((timeMs) => timeMs < positionMs - graceMs).pop() ?? 0);
      },

      seekNextEvent: () => seek(eventTimesMs.find((timeMs) => timeMs > positionMs) ?? durationMs),
    };
  });
}
