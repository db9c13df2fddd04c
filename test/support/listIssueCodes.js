import * as v from 'valibot';

/** Returns the first issue code of each invalid field, as a form shows them. */
export function listIssueCodes(schema, input) {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return issues.map(({ message }) => message);
}
