import * as v from 'valibot';

import { isBlankText } from '../text.js';

const MAX_CURSOR_LENGTH = 1024;

/** A uid, uuid, slug or pair id. The pattern excludes '/', so it is always one path segment. */
export const documentIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/));

/** An id that the phone chooses. Other members can see it, so it must not be free text. */
export const uuidSchema = v.pipe(v.string(), v.uuid());

export const cursorSchema = v.nullish(v.pipe(v.string(), v.maxLength(MAX_CURSOR_LENGTH)));
export const emptyInputSchema = v.object({});
export const pageInputSchema = v.object({ cursor: cursorSchema });
export const memberInputSchema = v.object({ memberId: documentIdSchema });

/** Checks the length before the items, so that a huge list cannot make as many issues. */
export function createListSchema(itemSchema, maxLength, tooLongCode) {
  return v.pipe(v.array(v.unknown()), v.maxLength(maxLength, tooLongCode), v.array(itemSchema));
}

/** Optional text: trimmed, and null when it is missing or blank. */
export function createOptionalTextSchema(maxLength, tooLongCode) {
  return v.pipe(
    v.nullish(v.string(), ''),
    v.trim(),
    v.maxLength(maxLength, tooLongCode),
    v.transform((text) => (isBlankText(text) ? null : text)),
  );
}

function parseTypedInteger(value) {
  if (typeof value === 'number') return value;
  const digits = value.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** An optional integer, given as a number or as typed text in either width; blank is null. */
export function createOptionalIntegerSchema(minValue, maxValue, invalidCode) {
  return v.pipe(
    v.nullish(v.union([v.string(), v.number()], invalidCode), ''),
    v.transform(parseTypedInteger),
    v.check(
      (value) =>
        value === null || (Number.isInteger(value) && value >= minValue && value <= maxValue),
      invalidCode,
    ),
  );
}
