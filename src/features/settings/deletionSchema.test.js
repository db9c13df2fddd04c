import * as v from 'valibot';
import { deletionSchema } from './deletionSchema.js';

const isAccepted = (confirmationWord) => v.is(deletionSchema, { confirmationWord, password: 'x' });

test.each([
  'DELETE',
  ' delete ',
  'Ｄｅｌｅｔｅ',
  '退会',
  '退会　',
  '「退会」',
  'たいかい',
  'タイカイ',
  'ﾀｲｶｲ',
])('accepts the confirmation word %j', (confirmationWord) =>
  expect(isAccepted(confirmationWord)).toBe(true),
);

test.each(['', '　', 'delet', 'do not delete', '大会', '退会しない'])(
  'rejects the confirmation word %j',
  (confirmationWord) => expect(isAccepted(confirmationWord)).toBe(false),
);
