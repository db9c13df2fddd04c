import { createExcerpt, isBlankText, normalizeSearchText } from './text.js';

describe('normalizeSearchText', () => {
  test.each([
    ['ｷｬﾝﾌﾟ', 'きゃんぷ'],
    ['キャンプ', 'きゃんぷ'],
    [' ＣＡＭＰＩＮＧ\u3000', 'camping'],
    ['A\u200Boi', 'aoi'],
  ])('folds %j to %j', (text, expectedKey) => {
    expect(normalizeSearchText(text)).toBe(expectedKey);
  });
});

describe('createExcerpt', () => {
  test('joins the lines of a short text', () => {
    expect(createExcerpt(' one\n\ntwo ', 10)).toBe('one two');
  });

  test('truncates without splitting a surrogate pair', () => {
    expect(createExcerpt('a😀😀', 2)).toBe('a😀…');
  });
});

test.each(['\u3164', '\u2800', '\u2066\u2069'])('isBlankText counts %j as blank', (text) => {
  expect(isBlankText(text)).toBe(true);
});
