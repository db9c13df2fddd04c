const BLANK_PATTERN = /^[\s\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2064]*$/;

/** True for text of only white space and zero-width characters. */
export function isBlankText(text) {
  return BLANK_PATTERN.test(text);
}
