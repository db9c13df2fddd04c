import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../../dev/settings.js';
import { REPOSITORY_ROOT } from '../../../dev/stack/paths.js';
import { EQUALITY_ONLY_FIELDS } from './equalityOnlyFields.js';
import { findMissingIndexes } from './findMissingIndexes.js';

async function fetchIndexUsage(ports, projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`indexUsage for ${projectId} returned ${response.status}`);
  return (await response.json()).reports ?? [];
}

/** The emulator runs any query, whereas production refuses one that lacks its index. */
export async function assertIndexesDeclared(ports, projectIds) {
  const reports = await Promise.all(
    projectIds.map((projectId) => fetchIndexUsage(ports, projectId)),
  );
  const missingIndexes = findMissingIndexes({
    reports: reports.flat(),
    indexConfig: JSON.parse(await readFile(path.join(REPOSITORY_ROOT, 'firestore.indexes.json'))),
    equalityOnlyFields: EQUALITY_ONLY_FIELDS,
  });
  if (missingIndexes.length > 0) {
    throw new Error(
      [
        'Queries needed indexes that firestore.indexes.json does not declare:',
        ...missingIndexes.map((description) => `  ${description}`),
        'For a query with equality filters only, list its fields in test/support/indexes/equalityOnlyFields.js.',
      ].join('\n'),
    );
  }
}
