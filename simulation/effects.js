import { smoothstep } from '../utils/math';
import { MM_PER_CM } from '../utils/units';

export const FORCEPS_DURATION_MS = 1800;
export const FORCEPS_BITE_MS = 0.55 * FORCEPS_DURATION_MS;
const BLUR_PER_SPRAY = 0.3;
const MAX_BLUR = 0.9;
const SPRAY_FADE_MS = 1500;
const SUCTION_FADE_MS = 500;
const CONTACT_FADE_MS = 800;
const SHAKE_FADE_MS = 400;
const BLEED_ONSET_MS = 1200;
/** Strength of the red-out for as long as the tip rests on the wall. */
const TOUCHING_TINT = 0.45;

/**
 * The effect state is a fold over the event list, so a replay can rebuild it at any time. Each
 * `...Ms` field is the time of the last such event, and null before the first.
 */
export function createEffectState() {
  return {
    sprayMs: null,
    contactMs: null,
    shakeEndMs: 0,
    biopsyMs: null,
    forcepsDistanceMm: 0,
    bleedingMs: null,
    lensBloodMs: null,
    blur: 0,
    suctionMs: null,
    suctionedBlur: 0,
    suctionedBlood: 0,
  };
}

function computeRise(startMs, durationMs, timeMs) {
  return startMs === null ? 0 : smoothstep(startMs, startMs + durationMs, timeMs);
}

function computeFade(startMs, durationMs, timeMs) {
  return startMs === null ? 0 : 1 - computeRise(startMs, durationMs, timeMs);
}

export function applyEffectEvent(state, event) {
  const { type, tMs } = event;
  if (event.shakeMs > 0) state.shakeEndMs = Math.max(state.shakeEndMs, tMs + event.shakeMs);
  if (type === 'contact') {
    state.contactMs = tMs;
  } else if (type === 'spray') {
    state.sprayMs = tMs;
    state.blur = Math.min(state.blur + BLUR_PER_SPRAY, MAX_BLUR);
  } else if (type === 'biopsy') {
    state.biopsyMs = tMs;
    state.forcepsDistanceMm = event.distanceCm * MM_PER_CM;
    if (event.hit) {
      state.bleedingMs ??= tMs + FORCEPS_BITE_MS;
      state.lensBloodMs ??= tMs + FORCEPS_BITE_MS;
    }
  } else if (type === 'suction') {
    state.suctionMs = tMs;
    state.suctionedBlur = state.blur;
    state.suctionedBlood = computeRise(state.lensBloodMs, BLEED_ONSET_MS, tMs);
    state.blur = 0;
    state.lensBloodMs = null;
  }
}

export function isLensBlurred(state) {
  return state.blur > 0 || state.lensBloodMs !== null;
}

export function areForcepsExtended(state, timeMs) {
  return state.biopsyMs !== null && timeMs - state.biopsyMs < FORCEPS_DURATION_MS;
}

function computeForceps(state, timeMs) {
  if (!areForcepsExtended(state, timeMs)) return null;
  return {
    progress: (timeMs - state.biopsyMs) / FORCEPS_DURATION_MS,
    distanceMm: state.forcepsDistanceMm,
  };
}

/** Returns the renderer's effects at `timeMs`, which must not precede the last applied event. */
export function computeEffects(state, timeMs, isTouching) {
  const suctionResidue = computeFade(state.suctionMs, SUCTION_FADE_MS, timeMs);
  const lensBlood = computeRise(state.lensBloodMs, BLEED_ONSET_MS, timeMs);
  const contactFlash = computeFade(state.contactMs, CONTACT_FADE_MS, timeMs);
  return {
    cough: computeFade(state.shakeEndMs - SHAKE_FADE_MS, SHAKE_FADE_MS, timeMs),
    contact: Math.max(contactFlash, isTouching ? TOUCHING_TINT : 0),
    spray: computeFade(state.sprayMs, SPRAY_FADE_MS, timeMs),
    blur: Math.max(state.blur, state.suctionedBlur * suctionResidue),
    blood: Math.max(lensBlood, state.suctionedBlood * suctionResidue),
    bleeding: computeRise(state.bleedingMs, BLEED_ONSET_MS, timeMs),
    forceps: computeForceps(state, timeMs),
  };
}

export function getEffects({ effectState, elapsedMs, scope }) {
  return computeEffects(effectState, elapsedMs, scope.isTouching);
}
