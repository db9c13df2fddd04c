import { createOperationFaults } from '../operationFaults.js';

const { http, networkGlobals, XMLHttpRequest } = globalThis.nodeBridge;
const httpAgent = new http.Agent();

export const operationFaults = createOperationFaults();

// Firestore uses XMLHttpRequest.
class AppXmlHttpRequest extends XMLHttpRequest {
  nodejsHttpAgent = httpAgent;

  // xhr2 logs a warning for the empty body that Firestore passes with each GET.
  send(body) {
    super.send(body || undefined);
  }
}

// Auth and Functions use fetch.
async function fetchWithFaults(url, options) {
  const fault = await operationFaults.resolveFault(String(url), options?.body);
  if (!fault) return networkGlobals.fetch(url, options);
  if (fault.type === 'respond') return Response.json(fault.body, { status: fault.status });
  if (fault.type === 'dropResponse') await networkGlobals.fetch(url, options);
  throw new TypeError('Network request failed');
}

/** Replaces the preset's network mocks with Node's real implementations. */
export function installNetwork() {
  Object.assign(globalThis, networkGlobals, {
    fetch: fetchWithFaults,
    XMLHttpRequest: AppXmlHttpRequest,
  });
}

export function closeConnections() {
  httpAgent.destroy();
}
