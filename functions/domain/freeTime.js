import { DAY_PERIODS, WEEKDAYS } from './enums.js';

export const FREE_TIME_SLOTS = WEEKDAYS.flatMap((weekday) =>
  DAY_PERIODS.map((period) => `${weekday}-${period}`),
);

/** Returns the slots that are in both lists, in chronological order from Monday morning. */
export function findSharedFreeTimeSlots(firstSlots, secondSlots) {
  return FREE_TIME_SLOTS.filter((slot) => firstSlots.includes(slot) && secondSlots.includes(slot));
}
