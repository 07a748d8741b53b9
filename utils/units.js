export const MM_PER_CM = 10;
export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;

export function toWholeSeconds(durationMs) {
  return Math.floor(durationMs / MS_PER_SECOND);
}
