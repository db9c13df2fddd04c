import { getPorts } from '../ports.js';
import { LOOPBACK_HOST } from '../settings.js';

/** The HTTP client of the fake services server. It runs in Node, on a phone and in a browser. */
export function createFakeServicesClient({ host = LOOPBACK_HOST, ports = getPorts() } = {}) {
  const baseUrl = `http://${host}:${ports.fakeServices}`;

  async function sendRequest(method, path, options) {
    const response = await fetch(`${baseUrl}${path}`, { method, ...options });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  const postJson = (path, body) =>
    sendRequest('POST', path, {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    baseUrl,
    uploadMedia: (key, buffer) =>
      sendRequest('PUT', `/media/${key}`, {
        headers: { 'Content-Type': 'image/jpeg' },
        body: buffer,
      }),
    removeMedia: (key) => sendRequest('DELETE', `/media/${key}`),
    getMediaUrl: (key) => `${baseUrl}/media/${key}`,
    listMediaKeys: () => sendRequest('GET', '/media'),

    sendPush: (userId, payload) => postJson('/pushes', { userId, payload }),
    listPushes: (userId = '') => sendRequest('GET', `/pushes?userId=${userId}`),

    recordPurchase: (userId, purchase) => postJson(`/purchases/${userId}`, purchase),
    listPurchases: (userId) => sendRequest('GET', `/purchases/${userId}`),

    /** Without `userId`, the changes apply to all members. */
    setFakeState: (changes, userId) => postJson('/state', { changes, userId }),
    pollEvents: ({ userId, cursor }, signal) =>
      sendRequest('GET', `/events?userId=${userId ?? ''}&cursor=${cursor ?? ''}`, { signal }),

    /** Calls the member factory from a runtime that cannot load firebase-admin. */
    callFactory: async (method, ...parameters) =>
      (await postJson(`/factory/${method}`, parameters)).result,
  };
}
