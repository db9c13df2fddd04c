import { createExcerpt, normalizeSearchText } from './text.js';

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
