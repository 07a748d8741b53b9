import airwayRecords from '../../assets/airway.json';
import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeHaptics } from './fakeHaptics';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/**
 * Returns the props of `App` as stand-ins, with `entries` stored. The first case gets `seed`, and
 * each later case the next integer. Any other option replaces the dependency of that name.
 */
export function createFakeDependencies({ entries, seed = 1, ...overrides } = {}) {
  let nextSeed = seed;
  return {
    clock: createFakeClock(),
    keyValueStore: createMemoryKeyValueStore(entries),
    haptics: createFakeHaptics(),
    appState: createFakeAppState(),
    deviceLanguage: 'en',
    airwayRecords,
    createSeed: () => nextSeed++,
    ...overrides,
  };
}
