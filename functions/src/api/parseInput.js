import * as v from 'valibot';

import { OperationError } from '../../domain/errors.js';

/** Returns the schema's output, or throws `invalidInput` with a path and a code for each issue. */
export function parseInput(schema, input) {
  // The fallback message replaces valibot's own, which would echo the input into logs.
  const result = v.safeParse(schema, input, { message: 'invalid', abortPipeEarly: true });
  if (result.success) return result.output;

  const issues = result.issues.map((issue) => ({
    path: v.getDotPath(issue) ?? '',
    code: issue.message,
  }));
  const summary = issues.map(({ path, code }) => `${path}: ${code}`).join(', ');
  throw new OperationError('invalidInput', `input is invalid (${summary})`, { issues });
}
