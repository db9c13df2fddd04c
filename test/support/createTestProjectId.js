import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { devNull } from 'node:os';

/**
 * Returns the id of an empty emulator project, in which no triggers run. The id is recorded so
 * that `npm test` can check the indexes that the project's queries needed.
 */
export function createTestProjectId() {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  appendFileSync(process.env.HIDAMARI_PROJECT_ID_LOG ?? devNull, `${projectId}\n`);
  return projectId;
}
