import { DAY_MS, HOUR_MS } from './durations.js';

// Japan has no daylight saving time, so a fixed offset is exact and needs no Intl support.
export const JST_OFFSET_MS = 9 * HOUR_MS;

/** Returns the calendar date of `instant` in Japan as `YYYY-MM-DD`. */
export function formatDateInJst(instant) {
  return new Date(instant.getTime() + JST_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the number of calendar days in Japan from 1970-01-01 to `instant`. */
export function computeDayIndexInJst(instant) {
  return Math.floor((instant.getTime() + JST_OFFSET_MS) / DAY_MS);
}
