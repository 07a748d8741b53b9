import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { subDays } from 'date-fns/subDays';

import { SECONDS_PER_MINUTE, toWholeSeconds } from './units';

const DATE_FORMATS = {
  en: {
    locale: enGB,
    today: "'Today', HH:mm",
    yesterday: "'Yesterday', HH:mm",
    thisYear: 'EEE d MMM, HH:mm',
    otherYear: 'd MMM yyyy, HH:mm',
  },
  ja: {
    locale: ja,
    today: '今日 HH:mm',
    yesterday: '昨日 HH:mm',
    thisYear: 'M月d日(EEE) HH:mm',
    otherYear: 'yyyy年M月d日 HH:mm',
  },
};

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats the integer `totalSeconds` as minutes and seconds, such as "03:42" or "125:00". */
export function formatSeconds(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % SECONDS_PER_MINUTE)}`;
}

export function formatDuration(durationMs) {
  return formatSeconds(toWholeSeconds(durationMs));
}

function getDateRange(date, nowMs) {
  if (isSameDay(date, nowMs)) return 'today';
  if (isSameDay(date, subDays(nowMs, 1))) return 'yesterday';
  return isSameYear(date, nowMs) ? 'thisYear' : 'otherYear';
}

/** Formats `isoDate` in local time, as briefly as its distance from `nowMs` allows. */
export function formatDateTime(isoDate, language, nowMs) {
  const date = new Date(isoDate);
  const { locale, ...patterns } = DATE_FORMATS[language];
  return format(date, patterns[getDateRange(date, nowMs)], { locale });
}
