const SETTLE_OPTIONS = { idleDurationMs: 200, timeoutMs: 3000 };

// Runs in the page. The timeout covers screens that never stop animating.
async function observeUntilSettled({ idleDurationMs, timeoutMs }) {
  const { document, MutationObserver, requestAnimationFrame } = globalThis;
  const deadline = Date.now() + timeoutMs;
  let lastChangeTime = Date.now();
  const observer = new MutationObserver(() => {
    lastChangeTime = Date.now();
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  const isLoadingImage = (image) => !image.complete && image.checkVisibility();
  const isBusy = () =>
    Date.now() - lastChangeTime < idleDurationMs || [...document.images].some(isLoadingImage);
  while (isBusy() && Date.now() < deadline) await new Promise(requestAnimationFrame);
  observer.disconnect();
  await document.fonts.ready;
}

/** Resolves once the page's DOM has stopped changing and its images and fonts have loaded. */
export function waitUntilSettled(page) {
  return page.evaluate(observeUntilSettled, SETTLE_OPTIONS);
}
