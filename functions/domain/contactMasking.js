import { findPhoneNumberRanges } from './phoneNumberRanges.js';

/** Replaces each contact detail. The app renders it as a pill; it is the same in every language. */
export const CONTACT_MASK = '[•••]';

// Every quantifier in this file is bounded, which keeps matching linear in the text length.
const LOCAL_PART = String.raw`[a-z0-9][a-z0-9._%+-]{0,63}`;
const AT_SIGN = String.raw` {0,2}(?:@|[(\[]at[)\]]|\(?(?:アット|あっと)(?:マーク|まーく)?\)?) {0,2}`;
const DOT = String.raw`(?:\.| ?(?:[(\[]dot[)\]]|ドット|どっと) ?)`;
const DOMAIN = String.raw`(?:[a-z0-9-]{1,63}${DOT}){1,6}[a-z]{2,24}`;
const MAIL_PROVIDER = '(?:gmail|icloud|yahoo|outlook|hotmail|docomo|ezweb|softbank)';
const EMAIL_PATTERN = new RegExp(
  `${LOCAL_PART}(?:${AT_SIGN}${DOMAIN}|[@☆★◎]${MAIL_PROVIDER}(?:[.。・, ](?:com|jp|co\\.jp|ne\\.jp)){0,1})`,
  'gi',
);

const LINE_LINK_PATTERN =
  /(?:https?:\/\/|\b)(?:(?:[a-z]{1,10}\.)?line\.me\/|lin\.ee\/|line\.naver\.jp\/|line:\/\/)[\w~@%?=&#/.+-]{0,200}[\w~=/-]/gi;

// The lookbehinds exclude "online" and "オンライン".
const LINE_LABEL = '((?<![a-z])line|(?<![ァ-ヶー])ライン|(?<!おん)らいん)';
const ID_LABEL = String.raw`([\s_の-]{0,3}(?:id|アイディー?|あいでぃー?))?`;
const CONNECTOR = String.raw`((?:[\s:=>→⇒➡\ufe0f、,「『【】("'“はが]|\bis\b){0,6})`;
const LINE_ID = String.raw`(@?[a-z0-9_][a-z0-9._-]{2,30}[a-z0-9_])`;
const LINE_ID_PATTERN = new RegExp(LINE_LABEL + ID_LABEL + CONNECTOR + LINE_ID, 'gi');
const ASSIGNING_CONNECTOR_PATTERN = /[:=>→⇒➡「『【】はが]|is/i;
const HANDLE_PATTERN = /^@|^[A-Za-z].*(?:[\d_]|\.[a-z])/;
const COMMON_WORD_PATTERN =
  /^(?:please|thanks|sorry|what|which|later|again|soon|first|sometime|someday|okay|secret|private)$/i;

const WIDTH_VARIANT_PATTERN = /[\u2460-\u24ff\u3000\ufe50-\ufe6b\uff01-\uff9d]/g;

/** Folds full-width and circled characters one for one, so indexes still refer to `text`. */
function foldCharacterWidth(text) {
  return text.replace(WIDTH_VARIANT_PATTERN, (character) => {
    const foldedCharacter = character.normalize('NFKC');
    return foldedCharacter.length === 1 ? foldedCharacter : character;
  });
}

function findPatternRanges(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => [match.index, match.index + match[0].length]);
}

/** Separates "LINE ID aoichan" and "line aoi_123" from "bottom line: kindness" and other prose. */
function isLineId(match) {
  const [, lineLabel, idLabel, connector, lineId] = match;
  if (COMMON_WORD_PATTERN.test(lineId)) return false;
  const isHandle = HANDLE_PATTERN.test(lineId);
  const isAssigned = ASSIGNING_CONNECTOR_PATTERN.test(connector);
  if (idLabel) {
    const precedingText = match.input.slice(Math.max(match.index - 2, 0), match.index);
    const isInEnglishSentence = /[a-z] /i.test(precedingText);
    return isHandle || isAssigned || (connector !== '' && !isInEnglishSentence);
  }
  if (!connector) return isHandle && !/line/i.test(lineLabel);
  const isAppName = !/^[Ll]ine$/.test(lineLabel);
  return isHandle || (isAppName && isAssigned && !/is/i.test(connector) && /^[a-z]/i.test(lineId));
}

function findLineIdRanges(text) {
  return [...text.matchAll(LINE_ID_PATTERN)].filter(isLineId).map((match) => {
    const endIndex = match.index + match[0].length;
    return [endIndex - match[4].length, endIndex];
  });
}

/** Replaces phone numbers, e-mail addresses and LINE ids or links with CONTACT_MASK. */
export function maskContactDetails(text) {
  const foldedText = foldCharacterWidth(text);
  const ranges = [
    ...findPhoneNumberRanges(foldedText),
    ...findPatternRanges(foldedText, EMAIL_PATTERN),
    ...findPatternRanges(foldedText, LINE_LINK_PATTERN),
    ...findLineIdRanges(foldedText),
  ].sort(([firstStartIndex], [secondStartIndex]) => firstStartIndex - secondStartIndex);

  let maskedText = '';
  let copiedLength = 0;
  for (const [startIndex, endIndex] of ranges) {
    if (startIndex >= copiedLength) {
      maskedText += text.slice(copiedLength, startIndex) + CONTACT_MASK;
    }
    copiedLength = Math.max(copiedLength, endIndex);
  }
  return maskedText + text.slice(copiedLength);
}
