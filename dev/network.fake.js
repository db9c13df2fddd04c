import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * Cuts this JavaScript realm off from the emulators while `isOffline` is commanded.
 * `disableNetwork` closes only Firestore's streams; transactions, callables and Auth use `fetch`
 * or XMLHttpRequest, so those requests are redirected to a URL that drops the connection.
 */
export function installFakeNetwork({ fakeState, firestore, emulatorOrigins, unreachableUrl }) {
  const originalFetch = globalThis.fetch;
  const originalOpen = XMLHttpRequest.prototype.open;
  let wasOffline = false;

  function resolveUrl(resource) {
    const url = resource.url ?? String(resource);
    const isEmulatorUrl = emulatorOrigins.some((origin) => url.startsWith(origin));
    return isEmulatorUrl && fakeState.getState().isOffline ? unreachableUrl : resource;
  }

  globalThis.fetch = (resource, options) => originalFetch(resolveUrl(resource), options);
  XMLHttpRequest.prototype.open = function openRequest(method, url, ...parameters) {
    return originalOpen.call(this, method, resolveUrl(url), ...parameters);
  };

  const unsubscribe = fakeState.subscribe('isOffline', (isOffline) => {
    if (isOffline) disableNetwork(firestore);
    else if (wasOffline) enableNetwork(firestore);
    wasOffline = isOffline;
  });

  return function uninstallFakeNetwork() {
    unsubscribe();
    globalThis.fetch = originalFetch;
    XMLHttpRequest.prototype.open = originalOpen;
  };
}
