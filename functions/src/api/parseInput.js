import * as v from 'valibot';

import { OperationError } from '../../domain/errors.js';

// Half of a surrogate pair has no UTF-8 form, and Firestore fails the write that contains it.
function listUnicodeIssues(value, keys = []) {
  if (typeof value === 'string') {
    return value.isWellFormed() ? [] : [{ path: keys.join('.'), code: 'invalid' }];
  }
  return Object.entries(value ?? {}).flatMap(([key, item]) =>
    listUnicodeIssues(item, [...keys, key]),
  );
}

/** Returns the schema's output, or throws `invalidInput` with a path and a code for each issue. */
export function parseInput(schema, input) {
  // The fallback message replaces valibot's own, which would echo the input into logs.
  const result = v.safeParse(schema, input, { message: 'invalid', abortPipeEarly: true });
  const issues = result.success
    ? listUnicodeIssues(result.output)
    : result.issues.map((issue) => ({ path: v.getDotPath(issue) ?? '', code: issue.message }));
  if (issues.length === 0) return result.output;

  const summary = issues.map(({ path, code }) => `${path}: ${code}`).join(', ');
  throw new OperationError('invalidInput', `input is invalid (${summary})`, { issues });
}
