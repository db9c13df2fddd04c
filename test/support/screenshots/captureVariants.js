import path from 'node:path';
import { DEFAULT_VIEWPORT } from '../browser/openApp.js';
import { waitUntilSettled } from '../browser/waitUntilSettled.js';

const HEIGHTS_BY_WIDTH = { 390: 844, 320: 640 };
// Icons set their font inline, which takes precedence over this rule.
const SYSTEM_FONT_STYLE = `html :is([dir], input, textarea) {
  font-family: Inter, 'Noto Sans CJK JP', system-ui, sans-serif;
}`;

async function applyVariant(page, { colorScheme, viewport }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await waitUntilSettled(page);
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
