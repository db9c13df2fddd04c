import { createOperationFaults } from '../operationFaults.js';

const { http, networkGlobals, XMLHttpRequest } = globalThis.nodeBridge;
const httpAgent = new http.Agent();
const pendingBeacons = [];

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

// Firestore closes its channel with a beacon. The emulator keeps queueing messages for a channel
// that was never closed, and a few hundred of those slow every other listener to a halt.
function sendBeacon(url) {
  pendingBeacons.push(networkGlobals.fetch(url, { method: 'POST' }));
  return true;
}

/** Replaces the preset's network mocks with Node's real implementations. */
export function installNetwork() {
  Object.assign(globalThis, networkGlobals, {
    fetch: fetchWithFaults,
    XMLHttpRequest: AppXmlHttpRequest,
    navigator: { ...globalThis.navigator, sendBeacon },
  });
}

export async function closeConnections() {
  await Promise.all(pendingBeacons.splice(0));
  httpAgent.destroy();
}
