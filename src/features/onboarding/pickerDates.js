import { MAX_AGE } from '@hidamari/functions/domain/limits.js';
import { format } from 'date-fns/format';

const TYPICAL_AGE = 35;

// The picker works in the phone's time zone. Noon keeps the calendar date across any DST change.
export function convertToPickerDate(birthDate) {
  return new Date(`${birthDate}T12:00:00`);
}

/** Returns the calendar date that the picker showed; `toISOString` would shift it to UTC. */
export function convertToBirthDate(pickerDate) {
  return format(pickerDate, 'yyyy-MM-dd');
}

/**
 * Under-age dates stay selectable, so that a minor is refused instead of led to a false date.
 * Without `minimumDate`, Android offers no date before 1970.
 */
export function createPickerRange(now) {
  return {
    minimumDate: new Date(now.getFullYear() - MAX_AGE - 1, 0, 1),
    maximumDate: now,
  };
}

/** Returns the date at which the wheels start while no birth date has been chosen. */
export function createInitialPickerDate(now) {
  return new Date(now.getFullYear() - TYPICAL_AGE, 0, 1, 12);
}
