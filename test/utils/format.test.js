import { formatDateTime, formatDuration } from '../../utils/format';

const NOW_MS = new Date(2027, 0, 10, 0, 30).getTime();

test.each([
  [0, '00:00'],
  [59999, '00:59'],
  [222000, '03:42'],
  [7500000, '125:00'],
])('formatDuration(%i) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 0, 5), 'Today, 00:05', '今日 00:05'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday, 23:55', '昨日 23:55'],
  [new Date(2027, 0, 8, 21, 4), 'Fri 8 Jan, 21:04', '1月8日(金) 21:04'],
  [new Date(2026, 11, 31, 9, 0), '31 Dec 2026, 09:00', '2026年12月31日 09:00'],
])('formatDateTime of %s is "%s" and "%s"', (date, expectedEnglish, expectedJapanese) => {
  expect(formatDateTime(date.toISOString(), 'en', NOW_MS)).toBe(expectedEnglish);
  expect(formatDateTime(date.toISOString(), 'ja', NOW_MS)).toBe(expectedJapanese);
});
