const INVISIBLE_CHARACTERS =
  /[\s\u00AD\u115F\u1160\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFFA0]/g;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Returns true when `text` has only white space and zero-width characters. */
export function isBlankText(text) {
  return text.replace(INVISIBLE_CHARACTERS, '') === '';
}

/** Returns a key that is equal for texts that differ only in width, case, kana or spacing. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(KATAKANA, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns one line of at most `maxLength` code points, plus an ellipsis if `text` is longer. */
export function createExcerpt(text, maxLength) {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  const excerpt = codePoints.slice(0, maxLength).join('');
  return codePoints.length > maxLength ? `${excerpt}…` : excerpt;
}
