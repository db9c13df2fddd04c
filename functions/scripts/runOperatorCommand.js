import { parseArgs } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { normalizeEmail } from '../domain/schemas/account.js';
import { createFirestoreMediaStore } from '../src/media/firestoreMediaStore.js';

export class UsageError extends Error {}

function parseCommandLine(options) {
  try {
    return parseArgs({
      options: { project: { type: 'string' }, ...options },
      allowPositionals: true,
    });
  } catch (error) {
    throw new UsageError(error.message);
  }
}

async function runOnProject({ options, run }) {
  const { values, positionals } = parseCommandLine(options);
  // There is no default project, so a command cannot reach production by accident.
  if (!values.project) throw new UsageError('--project is required');

  const app = initializeApp({ projectId: values.project });
  const firestore = getFirestore(app);
  const appSecret = process.env.APP_SECRET;
  const mediaStore = createFirestoreMediaStore({ firestore, appSecret });
  try {
    const context = { firestore, auth: getAuth(app), appSecret, mediaStore, now: new Date() };
    return await run(context, { values, positionals });
  } finally {
    await deleteApp(app);
  }
}

/**
 * Calls `run(context, { values, positionals })` on the Firebase project named by `--project`, with
 * the operator's Application Default Credentials, and prints the text that it returns.
 */
export async function runOperatorCommand({ usage, options, run }) {
  try {
    process.stdout.write(`${await runOnProject({ options, run })}\n`);
  } catch (error) {
    process.stderr.write(
      `${error.message}\n${error instanceof UsageError ? `Usage: ${usage}\n` : ''}`,
    );
    process.exitCode = 1;
  }
}

export async function findUidByEmail({ auth }, email) {
  if (!email) throw new UsageError('--email is required');
  return (await auth.getUserByEmail(normalizeEmail(email))).uid;
}
