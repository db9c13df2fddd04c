import { formatDateInJst } from './japanTime.js';

/** Returns whole years. A birth date of 29 February counts from 1 March in common years. */
export function computeAgeInJst(birthDate, now) {
  const today = formatDateInJst(now);
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

/**
 * Returns the string that a birth date must not exceed for an age of at least `age`.
 * It is a bound for string comparison and can be 29 February of a common year.
 */
export function computeLatestBirthDate(age, now) {
  const today = formatDateInJst(now);
  return `${Number(today.slice(0, 4)) - age}${today.slice(4)}`;
}
