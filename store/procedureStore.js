import { createStore } from 'zustand/vanilla';

import { createCaseSpec } from '../simulation/caseSpec';
import { areForcepsExtended } from '../simulation/effects';
import {
  abandonSession,
  completeSession,
  createSession,
  hasWithdrawnAfterBiopsy,
  stepSession,
} from '../simulation/session';
import {
  applySuction,
  giveMidazolam,
  skipTime,
  sprayLidocaine,
  takeBiopsy,
} from '../simulation/tools';
import { guardHaptics } from './guardHaptics';
import { createSnapshot, getDisplayedState, PUBLISH_INTERVAL_MS } from './procedureDisplay';
import { createFeedbackQueue } from './procedureFeedback';
import { createScopeChannel } from './scopeChannel';

const AUTOSAVE_INTERVAL_MS = 5000;
const ID_RADIX = 36;

const TOOLS = {
  spray: sprayLidocaine,
  midazolam: giveMidazolam,
  forceps: (session) =>
    areForcepsExtended(session.effectState, session.elapsedMs) ? null : takeBiopsy(session),
  suction: applySuction,
};

/**
 * Owns the running case. `sessionId` is null while none is running; `session` and the displayed
 * state then keep their last values, so that the screen can draw them while it closes. `session`
 * is mutated in place: subscribe only to its constant fields.
 */
export function createProcedureStore({ dependencies, settings, history }) {
  const { clock, appState, createSeed } = dependencies;
  const haptics = guardHaptics(dependencies.haptics, settings);
  const channel = createScopeChannel();
  let appStateSubscription = null;
  let feedback = null;
  let handledEventCount = 0;
  let publishedAtMs = 0;
  let savedAtMs = 0;

  const getIsoTime = () => new Date(clock.getEpochMs()).toISOString();
  const createSessionId = () =>
    `${clock.getEpochMs().toString(ID_RADIX)}-${Math.random().toString(ID_RADIX).slice(2)}`;

  function saveSession(session) {
    savedAtMs = session.elapsedMs;
    history.getState().saveAutosave(session);
  }

  return createStore((set, get) => {
    const isOpen = () => get().sessionId !== null;
    const isRunning = () => isOpen() && !get().isPaused;

    const hasNewEvents = () => get().session.events.length > handledEventCount;

    function publishState() {
      const { session } = get();
      if (hasNewEvents()) saveSession(session);
      for (const event of session.events.slice(handledEventCount)) {
        feedback.addEvent(event, session);
      }
      handledEventCount = session.events.length;
      publishedAtMs = session.elapsedMs;
      set({ ...getDisplayedState(session), notices: feedback.updateNotices(session.elapsedMs) });
    }

    function showNotice(key, haptic) {
      feedback.addFeedback({ key, haptic });
      publishState();
    }

    function openSession(session, isPaused) {
      feedback = createFeedbackQueue(haptics);
      handledEventCount = session.events.length;
      publishedAtMs = session.elapsedMs;
      appStateSubscription = appState.addEventListener('change', (status) => {
        if (status !== 'active') get().pauseCase();
      });
      channel.clearInput();
      channel.publish(createSnapshot(session));
      set({ sessionId: session.id, session, isPaused, notices: [], ...getDisplayedState(session) });
      saveSession(session);
    }

    function openNewSession({ case: caseSpec, labelsOn, isGuided }) {
      const { operatorPosition } = settings.getState();
      const options = { caseSpec: { ...caseSpec }, labelsOn, isGuided, operatorPosition };
      openSession(
        createSession({ id: createSessionId(), createdAt: getIsoTime(), ...options }),
        false,
      );
    }

    /** Ends the open session with `completeSession` or `abandonSession` and stores it. */
    function storeSession(endSession) {
      const { session } = get();
      appStateSubscription.remove();
      endSession(session, getIsoTime());
      history.getState().finishSession(session);
    }

    function closeSession(endSession) {
      if (!isOpen()) return;
      storeSession(endSession);
      set({ sessionId: null });
    }

    return {
      channel,
      sessionId: null,
      session: null,
      isPaused: false,
      notices: [],

      beginCase({ difficulty, seed, labelsOn, isGuided }) {
        if (isOpen()) return;
        openNewSession({
          case: createCaseSpec(seed ?? createSeed(), difficulty),
          labelsOn,
          isGuided,
        });
      },

      retryCase(run) {
        if (!isOpen()) openNewSession(run);
      },

      resumeCase(session) {
        if (isOpen()) return;
        history.getState().clearResumable();
        openSession(session, true);
      },

      /** Closes the open case without ending it, so that the resume prompt offers it. */
      suspendCase() {
        if (!isOpen()) return;
        appStateSubscription.remove();
        history.getState().offerResume(get().session);
        set({ sessionId: null });
      },

      declineResume(session) {
        if (history.getState().resumableSession !== session) return;
        history.getState().clearResumable();
        abandonSession(session, getIsoTime());
        history.getState().finishSession(session);
      },

      /** Advances the case by one frame of `deltaMs`. */
      stepCase(deltaMs) {
        if (!isRunning()) return;
        const { session } = get();
        stepSession(session, channel.takeInput(), deltaMs);
        channel.publish(createSnapshot(session));
        const isPublishDue = session.elapsedMs - publishedAtMs >= PUBLISH_INTERVAL_MS;
        if (isPublishDue || hasNewEvents()) publishState();
        if (session.elapsedMs - savedAtMs >= AUTOSAVE_INTERVAL_MS) saveSession(session);
        if (hasWithdrawnAfterBiopsy(session)) {
          showNotice('scopeRemoved', 'playSuccess');
          closeSession(completeSession);
        }
      },

      /** `toolName` is 'spray', 'midazolam', 'forceps' or 'suction'. */
      applyTool(toolName) {
        if (!isRunning()) return;
        TOOLS[toolName](get().session);
        publishState();
      },

      fastForwardCase() {
        if (isRunning() && skipTime(get().session)) showNotice('waited', 'playSelection');
      },

      /** Shows the notice `key`, which says why a control is disabled. */
      explainRefusal(key) {
        if (isRunning()) showNotice(key, 'playWarning');
      },

      pauseCase() {
        if (!isRunning()) return;
        channel.clearInput();
        set({ isPaused: true, ...getDisplayedState(get().session) });
        saveSession(get().session);
      },

      continueCase() {
        channel.clearInput();
        set({ isPaused: false });
      },

      /** Acts only while paused, so that a second tap cannot abandon the new session. */
      restartCase() {
        if (!isOpen() || !get().isPaused) return;
        storeSession(abandonSession);
        openNewSession(get().session);
      },

      endExam: () => closeSession(completeSession),
      quitCase: () => closeSession(abandonSession),
    };
  });
}
