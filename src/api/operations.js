import { httpsCallable } from 'firebase/functions';

const API_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 90_000;

async function callFunction(apiClient, functionName, request, timeout) {
  const response = await httpsCallable(apiClient.functions, functionName, { timeout })(request);
  return response.data;
}

export function callOperation(apiClient, operation, input = {}) {
  return callFunction(apiClient, 'handleApiRequest', { operation, input }, API_TIMEOUT_MS);
}

export function callUploadOperation(apiClient, operation, input) {
  return callFunction(apiClient, 'handleUploadRequest', { operation, input }, UPLOAD_TIMEOUT_MS);
}

/** Fetches the next page that has items. The server caps each scan, so a page can be empty. */
export async function fetchPage(apiClient, operation, input, cursor) {
  const page = await callOperation(apiClient, operation, cursor ? { ...input, cursor } : input);
  if (page.items.length > 0 || !page.nextCursor) return page;
  return fetchPage(apiClient, operation, input, page.nextCursor);
}
