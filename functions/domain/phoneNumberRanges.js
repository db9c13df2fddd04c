import { findDigitGroups, findSpelledDigitGroups } from './digitGroups.js';

const MAX_DIGIT_COUNT = 15;
const MIN_INTERNATIONAL_DIGIT_COUNT = 10;

// Any symbol, and the three letters typed as a dash. A colon marks a time and ¥ a price.
const SEPARATOR_PATTERN = /^(?:[^a-z:¥￥$ぁ-ゖァ-ヺ\u4e00-\u9fff]|[の一]){0,4}$/i;
const THOUSANDS_GROUP_PATTERN = /^\d,\d{3}(?![\d-])/;
const UNIT_SUFFIX_PATTERN = /^(?::\d|[円年月時歳])/;
const JAPAN_PREFIX_PATTERN = /^810?/;
// Without a plus sign, 81 is a country code only in these groupings; otherwise it can be a price.
const UNSIGNED_GROUPINGS = ['12', '2-10', '2-2-4-4'];
const ELEVEN_DIGIT_NUMBER_PATTERN = /^0[25-9]0\d{8}$/;
const TEN_DIGIT_NUMBER_PATTERN = /^0(?![5-9]0)[1-9]\d{8}$/;

/** Dates and times also make runs of 10 or 11 digits, but they come in groups of two. */
function isDomesticNumber(digits, groups) {
  const isSpelledOut = groups.length === digits.length || groups[0].isReading;
  if (ELEVEN_DIGIT_NUMBER_PATTERN.test(digits)) return isSpelledOut || groups[0].digits.length >= 3;
  if (!TEN_DIGIT_NUMBER_PATTERN.test(digits)) return false;
  return isSpelledOut || (groups.length <= 3 && groups[groups.length - 1].digits.length >= 3);
}

function isPhoneNumber(digits, groups, hasPlusSign) {
  if (digits[0] === '0') return isDomesticNumber(digits, groups);
  if (!JAPAN_PREFIX_PATTERN.test(digits)) {
    // Any length is valid here, so a following particle such as に would count as a digit.
    const hasReading = groups.some(({ isReading }) => isReading);
    return hasPlusSign && !hasReading && digits.length >= MIN_INTERNATIONAL_DIGIT_COUNT;
  }
  const domesticDigits = digits.replace(JAPAN_PREFIX_PATTERN, '0');
  const isMobileNumber = ELEVEN_DIGIT_NUMBER_PATTERN.test(domesticDigits);
  if (hasPlusSign) return isMobileNumber || TEN_DIGIT_NUMBER_PATTERN.test(domesticDigits);
  const grouping = groups.map((group) => group.digits.length).join('-');
  return isMobileNumber && UNSIGNED_GROUPINGS.includes(grouping);
}

function isQuantity(text, { digits, isReading, endIndex }) {
  const suffix = text.slice(endIndex, endIndex + 2);
  return !isReading && digits.length < 4 && UNIT_SUFFIX_PATTERN.test(suffix);
}

/** Returns the range of the longest phone number that starts at the first candidate, or null. */
function findRangeFromGroup(text, candidateGroups) {
  const [firstGroup] = candidateGroups;
  const { startIndex } = firstGroup;
  if (THOUSANDS_GROUP_PATTERN.test(text.slice(Math.max(startIndex - 2, 0), startIndex + 4))) {
    return null;
  }
  const hasPlusSign = text[startIndex - 1] === '+';
  const isInParentheses = text[startIndex - 1] === '(' && text[firstGroup.endIndex] === ')';
  const groups = [];
  let digits = '';
  let endIndex = startIndex;
  let range = null;

  for (const group of candidateGroups) {
    if (!SEPARATOR_PATTERN.test(text.slice(endIndex, group.startIndex))) break;
    if (digits.length + group.digits.length > MAX_DIGIT_COUNT) break;
    groups.push(group);
    digits += group.digits;
    endIndex = group.endIndex;
    if (isPhoneNumber(digits, groups, hasPlusSign) && !isQuantity(text, group)) {
      const hasPrefix = hasPlusSign || (isInParentheses && groups.length > 1);
      range = [startIndex - Number(hasPrefix), endIndex];
    }
  }
  return range;
}

function findRanges(text, groups) {
  const ranges = [];
  groups.forEach(({ isReading, startIndex }, index) => {
    // The end of a spelled number and the particles after it could pass for a second number.
    if (isReading && startIndex < ranges[ranges.length - 1]?.[1]) return;
    const range = findRangeFromGroup(text, groups.slice(index, index + MAX_DIGIT_COUNT));
    if (range) ranges.push(range);
  });
  return ranges;
}

/** Returns `[startIndex, endIndex]` ranges, which may overlap. `text` has ASCII digits and symbols. */
export function findPhoneNumberRanges(text) {
  // Two passes, because 一 is both the numeral 1 and a common substitute for a dash.
  return [findDigitGroups(text), findSpelledDigitGroups(text)].flatMap((groups) =>
    findRanges(text, groups),
  );
}
