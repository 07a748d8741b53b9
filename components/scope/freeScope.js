import { applyEffectEvent, computeEffects, createEffectState } from '../../simulation/effects';
import { stepScope } from '../../simulation/scope';
import { stepTour } from '../../simulation/tour';
import { createScopeChannel } from '../../store/scopeChannel';

const hasLearnerInput = ({ motion, rotationDeltaDeg, angulationDeltaDeg }) =>
  motion !== null || rotationDeltaDeg !== 0 || angulationDeltaDeg !== 0;

/** Runs a scope without a patient, moved by the channel's input or by a tour. */
export function createFreeScope(initialScope, initialLesion) {
  const channel = createScopeChannel();
  let scope = initialScope;
  let lesion = initialLesion;
  let playback = null;
  let timeMs = 0;
  let effectState = createEffectState();

  function publishSnapshot() {
    const effects = computeEffects(effectState, timeMs, scope.isTouching);
    channel.publish({ scope, timeMs, lesion, effects });
  }

  function setScope(nextScope) {
    scope = nextScope;
    playback = null;
    effectState = createEffectState();
    channel.clearInput();
    publishSnapshot();
  }

  function stepPlayback(deltaMs) {
    const { tour, speed } = playback;
    stepTour(tour, deltaMs * speed);
    scope = tour.scope;
    publishSnapshot();
    if (tour.isDone) playback = null;
  }

  publishSnapshot();
  return {
    channel,
    setScope,
    getScope: () => scope,
    isTouring: () => playback !== null,
    setLesion(nextLesion) {
      lesion = nextLesion;
      publishSnapshot();
    },
    playTour(tour, { speed = 1 } = {}) {
      setScope(tour.scope);
      playback = { tour, speed };
    },
    stopTour() {
      playback = null;
    },
    /** Returns the outcome of `stepScope`, or null for a frame of a tour. */
    step(deltaMs) {
      const input = channel.takeInput();
      timeMs += deltaMs;
      if (hasLearnerInput(input)) playback = null;
      if (playback) {
        stepPlayback(deltaMs);
        return null;
      }
      const outcome = stepScope(scope, input, deltaMs, lesion?.spheres);
      if (outcome.hasContactOnset) applyEffectEvent(effectState, { type: 'contact', tMs: timeMs });
      publishSnapshot();
      return outcome;
    },
  };
}
