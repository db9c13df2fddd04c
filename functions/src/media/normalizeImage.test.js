import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';

import {
  createNoiseBytes,
  createNoiseImage,
  createSolidImage,
} from '../../../test/support/server/testImages.js';
import { MAX_IMAGE_BYTES } from '../../domain/limits.js';
import { normalizeImage } from './normalizeImage.js';

async function readPixel(buffer, left, top) {
  return [...(await sharp(buffer).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

async function readOutputMetadata(buffer) {
  return sharp((await normalizeImage(buffer)).imageBuffer).metadata();
}

// Smooth regions of colour under per-pixel sensor noise, as in a camera's photo.
async function createTwelveMegapixelPhoto() {
  const [width, height] = [4000, 3000];
  const pixels = await createNoiseImage(48, 36).resize(width, height).raw().toBuffer();
  const noise = createNoiseBytes(pixels.length);
  const noisyPixels = pixels.map((value, index) => value * 0.85 + noise[index] * 0.15);
  return sharp(noisyPixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
}

test('stores a 12-megapixel photo in 300 kB with a thumbnail of 20 kB', async () => {
  const { imageBuffer, thumbnailBuffer } = await normalizeImage(await createTwelveMegapixelPhoto());

  expect(await sharp(imageBuffer).metadata()).toMatchObject({ width: 1080, height: 810 });
  expect(imageBuffer.length).toBeLessThanOrEqual(300_000);
  expect(thumbnailBuffer.length).toBeLessThanOrEqual(20_000);
});

test('turns an image with EXIF orientation 6 upright', async () => {
  const redLeftHalf = await createSolidImage(100, 200, 'red')
    .extend({ right: 300, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { imageBuffer } = await normalizeImage(redLeftHalf);

  expect(await sharp(imageBuffer).metadata()).toMatchObject({ width: 200, height: 400 });
  const [red, , blue] = await readPixel(imageBuffer, 190, 10);
  expect(red - blue).toBeGreaterThan(200);
});

test('strips GPS tags from a small JPEG without enlarging it', async () => {
  const taggedJpeg = await createSolidImage(640, 480)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(taggedJpeg).metadata()).exif).toBeDefined();

  const { imageBuffer, thumbnailBuffer } = await normalizeImage(taggedJpeg);

  const metadata = await sharp(imageBuffer).metadata();
  expect(metadata.width).toBe(640);
  expect(metadata.exif ?? metadata.xmp ?? metadata.icc).toBeUndefined();
  expect((await sharp(thumbnailBuffer).metadata()).exif).toBeUndefined();
});

test('puts a transparent PNG on white', async () => {
  const transparentPng = await createSolidImage(20, 20, 'black').ensureAlpha(0).png().toBuffer();

  const { imageBuffer } = await normalizeImage(transparentPng);

  expect(await readPixel(imageBuffer, 10, 10)).toEqual([255, 255, 255]);
});

test.each([
  ['16-bit RGB PNG', (image) => image.toColourspace('rgb16').png()],
  ['16-bit greyscale PNG', (image) => image.toColourspace('grey16').png()],
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
])('converts a %s to an 8-bit sRGB JPEG', async (_, encodeImage) => {
  const buffer = await encodeImage(createSolidImage(40, 30)).toBuffer();

  expect(await readOutputMetadata(buffer)).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    depth: 'uchar',
    channels: 3,
  });
});

test('accepts an image that is one pixel high', async () => {
  const buffer = await createSolidImage(5000, 1).png().toBuffer();

  expect(await readOutputMetadata(buffer)).toMatchObject({ width: 1080, height: 1 });
});

test("encodes the image's colour in the thumbhash", async () => {
  const redJpeg = await createSolidImage(90, 90, 'red').jpeg().toBuffer();

  const { thumbhash } = await normalizeImage(redJpeg);

  const { r, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));
  expect(r - b).toBeGreaterThan(0.9);
});

async function createTruncatedImage(format) {
  const buffer = await createNoiseImage(200, 200).toFormat(format).toBuffer();
  return buffer.subarray(0, Math.floor(buffer.length / 2));
}

test.each([
  ['an empty file', 'imageFormatUnsupported', () => Buffer.alloc(0)],
  ['a text file', 'imageFormatUnsupported', () => Buffer.from('not an image')],
  ['a WebP file', 'imageFormatUnsupported', () => createSolidImage(9, 9).webp().toBuffer()],
  ['a truncated JPEG', 'imageCorrupt', () => createTruncatedImage('jpeg')],
  ['a truncated PNG', 'imageCorrupt', () => createTruncatedImage('png')],
  ['only a JPEG signature', 'imageCorrupt', () => Buffer.from('ffd8ff', 'hex')],
  ['10 MB plus one byte', 'imageTooLarge', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ['over 64 megapixels', 'imageTooManyPixels', () => createSolidImage(8001, 8000).png().toBuffer()],
])('refuses %s with %s', async (_, errorCode, createBuffer) => {
  await expect(normalizeImage(await createBuffer())).rejects.toMatchObject({ errorCode });
});
