import { HOUR_MS } from '@hidamari/functions/domain/durations.js';

export function getPastDate(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS);
}
