import { currentPasswordSchema } from '@hidamari/functions/domain/schemas/account.js';
import { normalizeSearchText } from '@hidamari/functions/domain/text.js';
import * as v from 'valibot';

// Normalized forms. Both languages are accepted, because the keyboard may not match the app's.
const CONFIRMATION_WORDS = ['delete', '退会', 'たいかい'];
const QUOTATION_MARKS = /[「」"“”]/g;

function isConfirmationWord(text) {
  return CONFIRMATION_WORDS.includes(normalizeSearchText(text).replace(QUOTATION_MARKS, ''));
}

export const deletionSchema = v.object({
  confirmationWord: v.pipe(v.string(), v.check(isConfirmationWord, 'deletionWordMismatch')),
  password: currentPasswordSchema,
});
