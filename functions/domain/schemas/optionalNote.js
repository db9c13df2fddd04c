import * as v from 'valibot';
import { isBlankText } from '../isBlankText.js';

/** Trimmed free text; a missing or blank note becomes null. */
export function createOptionalNoteSchema(maxLength, tooLongCode) {
  return v.nullish(
    v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(maxLength, tooLongCode),
      v.transform((note) => (isBlankText(note) ? null : note)),
    ),
    null,
  );
}
