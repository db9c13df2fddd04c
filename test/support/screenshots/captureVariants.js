import path from 'node:path';
import { DEFAULT_VIEWPORT } from '../browser/openApp.js';

const HEIGHTS_BY_WIDTH = { 390: 844, 320: 640 };
const SETTLE_OPTIONS = { idleDurationMs: 200, timeoutMs: 3000 };
// Icons set their font inline, which takes precedence over this rule.
const SYSTEM_FONT_STYLE = `html :is([dir], input, textarea) {
  font-family: Inter, 'Noto Sans CJK JP', system-ui, sans-serif;
}`;

// Runs in the page. The timeout covers screens that never stop animating.
async function waitUntilSettled({ idleDurationMs, timeoutMs }) {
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

async function applyVariant(page, { colorScheme, viewport }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitUntilSettled, SETTLE_OPTIONS);
}

/** Saves the page's current state in each colour scheme and width, then restores the default. */
export async function captureVariants(page, { featureDirectory, name, height, language, options }) {
  await page.addStyleTag({ content: SYSTEM_FONT_STYLE });
  const captures = [];
  for (const width of options.widths) {
    for (const colorScheme of options.colorSchemes) {
      const variant = `${language}-${colorScheme}-${width}`;
      const filePath = path.join(featureDirectory, variant, `${name}.png`);
      const viewport = { width, height: height ?? HEIGHTS_BY_WIDTH[width] };
      await applyVariant(page, { colorScheme, viewport });
      await page.screenshot({ path: filePath, animations: 'disabled' });
      captures.push({ name, variant, filePath, viewport });
    }
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  return captures;
}
