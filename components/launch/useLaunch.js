import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadAirway } from '../../airway/model';
import { fonts } from '../../constants/theme';
import { createStores, loadStores } from '../../store/createStores';
import Ionicons from '../ui/Ionicons';

const FONT_SOURCES = {
  [fonts.regular]: require('../../assets/fonts/NotoSansJP-Regular.ttf'),
  [fonts.bold]: require('../../assets/fonts/NotoSansJP-Bold.ttf'),
  ...Ionicons.font,
};

/** Resolves to whether the airway model is valid. */
async function loadData(stores) {
  try {
    loadAirway(stores.dependencies.airwayRecords);
  } catch (error) {
    console.error(error);
    // The other records name airway nodes and cannot be validated, so only the language is needed.
    await stores.settings.getState().loadSettings(await stores.storage.listKeys());
    return false;
  }
  await loadStores(stores);
  return true;
}

/** Loads what the first screen needs: the fonts, the airway model and the stored settings. */
export default function useLaunch(dependencies) {
  const [stores] = useState(() => createStores(dependencies));
  const [isModelValid, setIsModelValid] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    loadData(stores).then(setIsModelValid);
  }, [stores]);

  // After a font error the text is still legible in the system font.
  const isReady = isModelValid !== null && (areFontsLoaded || fontError !== null);
  return { stores, isReady, isModelValid };
}
