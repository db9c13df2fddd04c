import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Each stack logs to its own directory, named after its Firestore port. */
export function createLogDirectory(ports) {
  const logDirectory = path.join(REPOSITORY_ROOT, '.firebase', `logs-${ports.firestore}`);
  mkdirSync(logDirectory, { recursive: true });
  return logDirectory;
}
