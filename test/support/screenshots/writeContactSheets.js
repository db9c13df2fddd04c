import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SCREENS_PER_SHEET = 5;
const GAP_PX = 12;
const CAPTION_HEIGHT_PX = 36;
const BACKGROUND_COLOR = '#c9c6cc';

function renderCaption(text, width) {
  const escapedText = text.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT_PX}">
      <text x="2" y="25" font-family="sans-serif" font-size="16">${escapedText}</text>
    </svg>`,
  );
}

async function writeContactSheet(captures, sheetPath) {
  const screenWidth = captures[0].viewport.width;
  const screenHeight = Math.max(...captures.map(({ viewport }) => viewport.height));
  const layers = await Promise.all(
    captures.map(async ({ name, filePath }, columnIndex) => {
      const left = GAP_PX + columnIndex * (screenWidth + GAP_PX);
      const screenImage = await sharp(filePath).resize(screenWidth).toBuffer();
      return [
        { input: renderCaption(name, screenWidth), left, top: 0 },
        { input: screenImage, left, top: CAPTION_HEIGHT_PX },
      ];
    }),
  );
  const width = GAP_PX + captures.length * (screenWidth + GAP_PX);
  const height = CAPTION_HEIGHT_PX + screenHeight + GAP_PX;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers.flat())
    .toFile(sheetPath);
}

/** Replaces the feature's contact sheets with those of `captures`, and returns their paths. */
export async function writeContactSheets(captures, featureDirectory) {
  const sheetDirectory = path.join(featureDirectory, 'sheets');
  await rm(sheetDirectory, { recursive: true, force: true });
  await mkdir(sheetDirectory, { recursive: true });

  const sheetPaths = [];
  for (const variant of new Set(captures.map((capture) => capture.variant))) {
    const remainingCaptures = captures.filter((capture) => capture.variant === variant);
    for (let sheetNumber = 1; remainingCaptures.length > 0; sheetNumber += 1) {
      const sheetPath = path.join(sheetDirectory, `${variant}-${sheetNumber}.png`);
      await writeContactSheet(remainingCaptures.splice(0, SCREENS_PER_SHEET), sheetPath);
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}
