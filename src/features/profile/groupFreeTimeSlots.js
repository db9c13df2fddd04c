import { DAY_PERIODS, WEEKDAYS } from '@hidamari/functions/domain/enums.js';

// Widest first, so that each slot is described by the widest range that is completely selected.
const DAY_RANGES = [
  { range: 'everyDay', days: WEEKDAYS },
  { range: 'weekdays', days: WEEKDAYS.slice(0, 5) },
  { range: 'weekends', days: WEEKDAYS.slice(5) },
  ...WEEKDAYS.map((day) => ({ range: 'singleDay', days: [day] })),
];

/** Summarizes free-time slots as `[{ range, days, periods }]`, with each slot in one group. */
export function groupFreeTimeSlots(slots) {
  const remainingSlots = new Set(slots);
  const groups = [];
  for (const { range, days } of DAY_RANGES) {
    const periods = DAY_PERIODS.filter((period) =>
      days.every((day) => remainingSlots.has(`${day}-${period}`)),
    );
    for (const day of days) periods.forEach((period) => remainingSlots.delete(`${day}-${period}`));
    if (periods.length > 0) groups.push({ range, days, periods });
  }
  return groups.sort(
    (first, second) => WEEKDAYS.indexOf(first.days[0]) - WEEKDAYS.indexOf(second.days[0]),
  );
}
