/** Every key is `<kind>:<id>`. */
export const RECORD_KINDS = {
  settings: 'settings',
  quiz: 'quiz',
  autosave: 'autosave',
  run: 'run',
  summary: 'summary',
  replay: 'replay',
};

export function createKey(kind, id) {
  return `${kind}:${id}`;
}

/** Returns the ids of the `keys` that belong to `kind`. */
export function filterIds(keys, kind) {
  const prefix = createKey(kind, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function filterKeys(keys, kind) {
  return filterIds(keys, kind).map((id) => createKey(kind, id));
}
