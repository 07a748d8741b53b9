import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import airwayRecords from './assets/airway.json';
import { systemClock } from './utils/clock';
import { deviceHaptics } from './utils/haptics';

const SEED_LIMIT = 2 ** 31;

/** Returns the props of `App` on a real device. */
export function createDeviceDependencies() {
  return {
    clock: systemClock,
    keyValueStore: AsyncStorage,
    haptics: deviceHaptics,
    appState: AppState,
    deviceLanguage: getLocales()[0].languageCode,
    airwayRecords,
    createSeed: () => Math.floor(Math.random() * SEED_LIMIT),
  };
}
