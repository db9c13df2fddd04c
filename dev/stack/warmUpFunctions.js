import { FUNCTIONS_REGION } from '@hidamari/functions/domain/region.js';
import { LOOPBACK_HOST, PROJECT_ID } from '../settings.js';

async function warmUpCallable(ports, functionName) {
  const baseUrl = `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const response = await fetch(`${baseUrl}/${functionName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  // The empty request is refused with JSON; anything else means that the function did not load.
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${functionName} did not load (${response.status}); see .firebase/logs-*`);
  }
}

async function warmUpTrigger(firestore, documentPath) {
  await firestore.doc(documentPath).set({});
  await firestore.doc(documentPath).delete();
}

/** Starts each function's worker process, which otherwise delays its first use by seconds. */
export async function warmUpFunctions({ firestore, ports }) {
  await Promise.all([
    warmUpTrigger(firestore, 'matches/warm-up/messages/warm-up'),
    warmUpCallable(ports, 'handleApiRequest'),
    warmUpCallable(ports, 'handleUploadRequest'),
  ]);
}
