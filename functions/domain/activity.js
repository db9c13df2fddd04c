import { computeDayIndexInJst } from './japanTime.js';

/** Returns the coarse label that other members get in place of `lastActiveAt`. */
export function getActivityLabel(lastActiveAt, now) {
  const elapsedDayCount = computeDayIndexInJst(now) - computeDayIndexInJst(lastActiveAt);
  if (elapsedDayCount < 1) return 'today';
  if (elapsedDayCount < 7) return 'thisWeek';
  if (elapsedDayCount < 30) return 'thisMonth';
  return 'earlier';
}
