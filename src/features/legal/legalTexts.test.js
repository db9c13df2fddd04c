import { createI18n } from '../../locales/createI18n.js';

function readDocument(language, document) {
  const options = { returnObjects: true, supportEmail: 'help@example.com' };
  return createI18n(language).t(`legal.${document}`, options);
}

describe.each(['terms', 'privacy'])('%s', (document) => {
  test('has the same number of clauses per section in both languages', () => {
    const countClauses = (language) =>
      readDocument(language, document).sections.map(({ items }) => items.length);
    expect(countClauses('ja')).toEqual(countClauses('en'));
  });

  test.each(['en', 'ja'])('fills in every limit and the support address in %s', (language) => {
    const text = JSON.stringify(readDocument(language, document));
    expect(text).not.toContain('{{');
    expect(text).toContain('help@example.com');
  });
});
