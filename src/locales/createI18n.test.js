import { createI18n } from './createI18n.js';

test.each(['<b>hi</b>', '{{name}}', '{{age}}', '{{MIN_AGE}}', '$t(common.ok)', '$&'])(
  'interpolates the nickname %s exactly as typed',
  (nickname) => {
    const values = { nickname, age: 38 };

    expect(createI18n('en').t('common.nameAndAge', values)).toBe(`${nickname}, 38`);
    expect(createI18n('ja').t('common.nameAndAge', values)).toBe(`${nickname} 38\u2060歳`);
  },
);
