import { addDays } from 'date-fns/addDays';

import airwayRecords from '../../assets/airway.json';
import en from '../../locales/en.json';
import { LANGUAGES } from '../../locales/i18n';
import ja from '../../locales/ja.json';
import { formatDateTime } from '../../utils/format';
import { readAppSources } from '../appSources';

const DATE_SAMPLE_DAY_COUNT = 400;
const DATE_SAMPLE_NOW = new Date(2026, 11, 31, 12);

function listPrintableAscii() {
  return Array.from({ length: 0x7f - 0x20 }, (_, index) => String.fromCharCode(0x20 + index));
}

/** Covers today, yesterday, every weekday and month, and an earlier year. */
function listDates() {
  return Array.from({ length: DATE_SAMPLE_DAY_COUNT }, (_, index) =>
    addDays(DATE_SAMPLE_NOW, -index).toISOString(),
  ).flatMap((isoDate) =>
    LANGUAGES.map((language) => formatDateTime(isoDate, language, DATE_SAMPLE_NOW.getTime())),
  );
}

/** Returns every character that the app can display, sorted and without control characters. */
export function listDisplayedCharacters() {
  const text = [
    JSON.stringify([en, ja, airwayRecords]),
    ...listPrintableAscii(),
    ...listDates(),
    ...readAppSources(),
  ].join('');
  return [...new Set(text)].filter((character) => character >= ' ').sort();
}
