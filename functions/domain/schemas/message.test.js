import * as v from 'valibot';

import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { messageBodySchema } from './message.js';

test('trims the body and keeps its inner line breaks', () => {
  expect(v.parse(messageBodySchema, '\u3000Hello\nthere\n')).toBe('Hello\nthere');
});

test('accepts a body at the limit', () => {
  expect(v.is(messageBodySchema, 'あ'.repeat(MAX_MESSAGE_LENGTH))).toBe(true);
});

test.each([
  ['messageRequired', ''],
  ['messageRequired', ' \n\u3000\u200b'],
  ['messageTooLong', 'あ'.repeat(MAX_MESSAGE_LENGTH + 1)],
])('reports %s for invalid body %#', (expectedCode, body) => {
  expect(v.safeParse(messageBodySchema, body).issues).toMatchObject([{ message: expectedCode }]);
});
