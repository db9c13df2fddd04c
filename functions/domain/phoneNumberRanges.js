const KANJI_NUMERALS = '〇一二三四五六七八九';
const KANJI_NUMERAL_PATTERN = new RegExp(`[${KANJI_NUMERALS}]`, 'g');
const MAX_DIGIT_COUNT = 15;
const MIN_INTERNATIONAL_DIGIT_COUNT = 10;

// Any symbol, and the three letters typed as a dash. A colon marks a time and ¥ a price.
const SEPARATOR_PATTERN = /^(?:[^a-z:¥￥$ぁ-ゖァ-ヺ\u4e00-\u9fff]|[の一]){1,4}$/i;
const THOUSANDS_GROUP_PATTERN = /^\d,\d{3}(?![\d-])/;
const UNIT_SUFFIX_PATTERN = /^(?::\d|[円年月時歳])/;
const JAPAN_PREFIX_PATTERN = /^810?/;
// Without a plus sign, 81 is a country code only in these groupings; otherwise it can be a price.
const UNSIGNED_GROUPINGS = ['12', '2-10', '2-2-4-4'];
const ELEVEN_DIGIT_NUMBER_PATTERN = /^0[25-9]0\d{8}$/;
const TEN_DIGIT_NUMBER_PATTERN = /^0(?![5-9]0)[1-9]\d{8}$/;

/** Dates and times also make runs of 10 or 11 digits, but they come in groups of two. */
function isDomesticNumber(digits, groupLengths) {
  const isSpelledOut = groupLengths.length === digits.length;
  if (ELEVEN_DIGIT_NUMBER_PATTERN.test(digits)) return isSpelledOut || groupLengths[0] >= 3;
  if (!TEN_DIGIT_NUMBER_PATTERN.test(digits)) return false;
  return isSpelledOut || (groupLengths.length <= 3 && groupLengths[groupLengths.length - 1] >= 3);
}

function isPhoneNumber(digits, groupLengths, hasPlusSign) {
  if (digits[0] === '0') return isDomesticNumber(digits, groupLengths);
  if (!JAPAN_PREFIX_PATTERN.test(digits)) {
    return hasPlusSign && digits.length >= MIN_INTERNATIONAL_DIGIT_COUNT;
  }
  const domesticDigits = digits.replace(JAPAN_PREFIX_PATTERN, '0');
  const isMobileNumber = ELEVEN_DIGIT_NUMBER_PATTERN.test(domesticDigits);
  if (hasPlusSign) return isMobileNumber || TEN_DIGIT_NUMBER_PATTERN.test(domesticDigits);
  return isMobileNumber && UNSIGNED_GROUPINGS.includes(groupLengths.join('-'));
}

/** Returns the range of the longest phone number that starts at `groups[firstIndex]`, or null. */
function findRangeFromGroup(text, groups, firstIndex) {
  const digitIndex = groups[firstIndex].index;
  if (THOUSANDS_GROUP_PATTERN.test(text.slice(Math.max(digitIndex - 2, 0), digitIndex + 4)))
    return null;
  const hasPlusSign = text[digitIndex - 1] === '+';
  const groupLengths = [];
  let digits = '';
  let previousEndIndex = digitIndex;
  let range = null;

  for (const group of groups.slice(firstIndex, firstIndex + MAX_DIGIT_COUNT)) {
    if (digits && !SEPARATOR_PATTERN.test(text.slice(previousEndIndex, group.index))) break;
    if (digits.length + group[0].length > MAX_DIGIT_COUNT) break;
    digits += group[0];
    groupLengths.push(group[0].length);
    previousEndIndex = group.index + group[0].length;
    const suffix = text.slice(previousEndIndex, previousEndIndex + 2);
    const isQuantity = group[0].length < 4 && UNIT_SUFFIX_PATTERN.test(suffix);
    if (!isQuantity && isPhoneNumber(digits, groupLengths, hasPlusSign)) {
      const hasAreaCodeParenthesis =
        text[digitIndex - 1] === '(' &&
        groupLengths.length > 1 &&
        text[digitIndex + groupLengths[0]] === ')';
      range = [digitIndex - Number(hasPlusSign || hasAreaCodeParenthesis), previousEndIndex];
    }
  }
  return range;
}

function findDigitRanges(text) {
  const groups = [...text.matchAll(/\d+/g)];
  return groups
    .map((_, groupIndex) => findRangeFromGroup(text, groups, groupIndex))
    .filter(Boolean);
}

/** Returns `[startIndex, endIndex]` ranges, which may overlap. `text` has ASCII digits and symbols. */
export function findPhoneNumberRanges(text) {
  // Two passes, because 一 is both the numeral 1 and a common substitute for a dash.
  const textWithDigits = text.replace(KANJI_NUMERAL_PATTERN, (numeral) =>
    KANJI_NUMERALS.indexOf(numeral),
  );
  return [...findDigitRanges(text), ...findDigitRanges(textWithDigits)];
}
