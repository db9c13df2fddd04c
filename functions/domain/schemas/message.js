import * as v from 'valibot';
import { isBlankText } from '../text.js';
import { MAX_MESSAGE_LENGTH } from '../limits.js';

export const messageBodySchema = v.pipe(
  v.string('messageRequired'),
  v.trim(),
  v.check((body) => !isBlankText(body), 'messageRequired'),
  v.maxLength(MAX_MESSAGE_LENGTH, 'messageTooLong'),
);
