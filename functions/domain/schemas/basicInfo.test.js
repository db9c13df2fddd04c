import * as v from 'valibot';

import { listIssueCodes } from '../../../test/support/listIssueCodes.js';
import { createBasicInfoSchema } from './basicInfo.js';

const schema = createBasicInfoSchema(new Date('2027-01-15T12:00:00+09:00'));
const validInfo = {
  gender: 'female',
  birthDate: '1968-04-01',
  nickname: 'Aoi',
  prefecture: 'tokyo',
};

test.each([
  [{ gender: null }, 'genderRequired'],
  [{ birthDate: null }, 'birthDateRequired'],
  [{ birthDate: '' }, 'birthDateRequired'],
  [{ birthDate: '1990-02-30' }, 'birthDateInvalid'],
  [{ birthDate: '1990-13-01' }, 'birthDateInvalid'],
  [{ birthDate: '1990/04/01' }, 'birthDateInvalid'],
  [{ birthDate: '2009-01-16' }, 'birthDateUnderAge'],
  [{ birthDate: '2030-01-01' }, 'birthDateUnderAge'],
  [{ birthDate: '1927-01-15' }, 'birthDateOverAge'],
  [{ nickname: '   ' }, 'nicknameRequired'],
  [{ nickname: '\u3000' }, 'nicknameRequired'],
  [{ nickname: '\u200B\u200D' }, 'nicknameRequired'],
  [{ nickname: 'あ'.repeat(21) }, 'nicknameTooLong'],
  [{ prefecture: 'atlantis' }, 'prefectureRequired'],
])('refuses %j with %s', (fields, expectedCode) => {
  expect(listIssueCodes(schema, { ...validInfo, ...fields })).toEqual([expectedCode]);
});

test.each(['<b>hi</b>', '{{name}}', '$t(common.ok)', 'ｱｵｲ', 'あ'.repeat(20)])(
  'keeps the nickname %s as typed',
  (nickname) => {
    expect(v.parse(schema, { ...validInfo, nickname }).nickname).toBe(nickname);
  },
);

test('reduces a pasted nickname to one trimmed line', () => {
  expect(v.parse(schema, { ...validInfo, nickname: ' Aoi\nK\u3000' }).nickname).toBe('Aoi K');
});
