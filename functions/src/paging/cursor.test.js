import { Timestamp } from 'firebase-admin/firestore';

import { decryptCursor, encryptCursor } from './cursor.js';

const sortValues = [new Timestamp(1_800_000_000, 123_456_000), '1990-04-01', 'memberId'];
const cursor = encryptCursor('secret', 'search:viewer', sortValues);

test('restores the sort values, timestamps at full precision', () => {
  expect(decryptCursor('secret', 'search:viewer', cursor)).toEqual(sortValues);
});

test('does not reveal the sort values', () => {
  expect(Buffer.from(cursor, 'base64url').includes('1990-04-01')).toBe(false);
});

test.each([
  ['another scope', 'secret', 'search:other', cursor],
  ['another secret', 'rotated', 'search:viewer', cursor],
  ['a truncated cursor', 'secret', 'search:viewer', cursor.slice(0, -4)],
  ['arbitrary text', 'secret', 'search:viewer', 'abc'],
])('refuses %s', (_, appSecret, scope, input) => {
  expect(() => decryptCursor(appSecret, scope, input)).toThrow(
    expect.objectContaining({ errorCode: 'invalidCursor' }),
  );
});
