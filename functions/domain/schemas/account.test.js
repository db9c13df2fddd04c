import * as v from 'valibot';

import { listIssueCodes } from '../../../test/support/listIssueCodes.js';
import { emailSchema, signUpSchema } from './account.js';

const validAccount = { email: 'aoi@example.com', password: '12345678', hasAcceptedTerms: true };

test.each([' Aoi@Example.com ', 'ａｏｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', '\u3000aoi@example.com\n'])(
  'normalizes the address %j',
  (email) => {
    expect(v.parse(emailSchema, email)).toBe('aoi@example.com');
  },
);

test.each(["o'brien+tag@mail.example.co.jp", 'aoi_1-2.x@example.com'])('accepts %s', (email) => {
  expect(listIssueCodes(emailSchema, email)).toEqual([]);
});

test('keeps the password as typed', () => {
  const password = ' Ｐass word ';
  expect(v.parse(signUpSchema, { ...validAccount, password }).password).toBe(password);
});

test.each([
  [{ email: ' ' }, 'emailRequired'],
  [{ email: 'aoi@example' }, 'emailInvalid'],
  [{ email: 'a oi@example.com' }, 'emailInvalid'],
  [{ password: '' }, 'passwordRequired'],
  [{ password: '1234567' }, 'passwordTooShort'],
  [{ hasAcceptedTerms: false }, 'termsRequired'],
])('refuses %j with %s', (fields, expectedCode) => {
  expect(listIssueCodes(signUpSchema, { ...validAccount, ...fields })).toEqual([expectedCode]);
});
