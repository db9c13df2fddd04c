const KANJI_NUMERALS = '〇一二三四五六七八九';
const ZERO_LOOKALIKE_PATTERN = /[○◯零]|(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/gi;
const KANJI_NUMERAL_PATTERN = new RegExp(`[${KANJI_NUMERALS}]`, 'g');

// The index is the digit.
const DIGIT_READINGS = [
  'ぜろ ゼロ れい レイ まる マル zero',
  'いち イチ one',
  'にー にい に ニー ニイ ニ two',
  'さん サン three',
  'よん し ヨン シ four',
  'ごー ごう ご ゴー ゴウ ゴ five',
  'ろく ロク six',
  'なな しち ナナ シチ seven',
  'はち ハチ eight',
  'きゅう きゅー く キュウ キュー ク nine',
].map((readings) => readings.split(' '));

const DIGIT_BY_READING = new Map(
  DIGIT_READINGS.flatMap((readings, digit) => readings.map((reading) => [reading, `${digit}`])),
);
const LONGEST_READINGS_FIRST = [...DIGIT_BY_READING.keys()].sort(
  (first, second) => second.length - first.length,
);
const DIGITS_OR_READING_PATTERN = new RegExp(`\\d+|${LONGEST_READINGS_FIRST.join('|')}`, 'gi');

function findGroups(text, pattern) {
  return [...text.matchAll(pattern)].map(({ 0: source, index }) => {
    const digit = DIGIT_BY_READING.get(source.toLowerCase());
    const endIndex = index + source.length;
    return { digits: digit ?? source, isReading: Boolean(digit), startIndex: index, endIndex };
  });
}

/** Returns each run of ASCII digits as `{ digits, isReading, startIndex, endIndex }`. */
export function findDigitGroups(text) {
  return findGroups(text, /\d+/g);
}

/** Also counts kanji numerals, look-alikes of zero, and readings (ぜろ), each a group of its own. */
export function findSpelledDigitGroups(text) {
  const textWithDigits = text
    .replace(KANJI_NUMERAL_PATTERN, (numeral) => KANJI_NUMERALS.indexOf(numeral))
    .replace(ZERO_LOOKALIKE_PATTERN, '0');
  return findGroups(textWithDigits, DIGITS_OR_READING_PATTERN);
}
