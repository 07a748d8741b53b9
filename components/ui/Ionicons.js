import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '../../assets/generated/iconGlyphs.json';
import font from '../../assets/generated/Ionicons.ttf';

/** The Ionicons that the app uses. After using a new one, run `npm run assets:fonts`. */
export default createIconSet(glyphs, 'IoniconsSubset', font);
