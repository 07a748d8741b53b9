import { applyEffectEvent } from './effects';

/** Appends an event at the session's current time and returns it. */
export function recordEvent(session, type, fields) {
  const event = { type, tMs: session.elapsedMs, ...fields };
  session.events.push(event);
  applyEffectEvent(session.effectState, event);
  return event;
}

export function filterEvents(events, type) {
  return events.filter((event) => event.type === type);
}

export function findEvent(events, type) {
  return events.find((event) => event.type === type);
}
