import { Buffer } from 'node:buffer';

import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { OperationError } from '../../domain/errors.js';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PX,
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
} from '../../domain/limits.js';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const THUMBNAIL_EDGE_PX = 240;
const THUMBHASH_EDGE_PX = 64;
// Keeps even pure noise at MAX_IMAGE_EDGE_PX under Firestore's document limit of 1 MiB.
const JPEG_OPTIONS = { quality: 80, chromaSubsampling: '4:2:0' };

// Checked before sharp sees the bytes, so that none of its other decoders is reachable.
function assertSupportedFile(buffer) {
  if (buffer.length > MAX_IMAGE_BYTES) {
    throw new OperationError(
      'imageTooLarge',
      `byteLength must be at most ${MAX_IMAGE_BYTES}, got ${buffer.length}`,
      { limit: MAX_IMAGE_MEGABYTES },
    );
  }
  const hasSignature = (signature) => signature.equals(buffer.subarray(0, signature.length));
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) {
    throw new OperationError('imageFormatUnsupported', 'image must be a JPEG or PNG file');
  }
}

function assertPixelCount({ width, height }) {
  if (width * height <= MAX_IMAGE_MEGAPIXELS * 1e6) return;
  throw new OperationError(
    'imageTooManyPixels',
    `image must be at most ${MAX_IMAGE_MEGAPIXELS} megapixels, got ${width}x${height}`,
    { limit: MAX_IMAGE_MEGAPIXELS },
  );
}

function throwImageCorrupt(error) {
  throw new OperationError('imageCorrupt', `image could not be decoded: ${error.message}`);
}

function fitInside(pipeline, edgePx) {
  return pipeline.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
}

async function decodeUprightPixels(buffer) {
  // 'error' admits the harmless warnings that many camera JPEGs cause, but not truncation.
  const pipeline = sharp(buffer, { limitInputPixels: false, failOn: 'error' });
  assertPixelCount(await pipeline.metadata().catch(throwImageCorrupt));
  return fitInside(pipeline.autoOrient(), MAX_IMAGE_EDGE_PX)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwImageCorrupt);
}

async function computeThumbhash(pipeline) {
  const { data, info } = await fitInside(pipeline, THUMBHASH_EDGE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/**
 * Re-encodes a JPEG or PNG from its pixels: upright, sRGB, on white and without metadata.
 * Resolves to `{ imageBuffer, thumbnailBuffer, thumbhash }`.
 */
export async function normalizeImage(buffer) {
  assertSupportedFile(buffer);
  const { data, info } = await decodeUprightPixels(buffer);
  const { width, height, channels } = info;
  const openPixels = () => sharp(data, { raw: { width, height, channels } });

  const [imageBuffer, thumbnailBuffer, thumbhash] = await Promise.all([
    openPixels().jpeg(JPEG_OPTIONS).toBuffer(),
    fitInside(openPixels(), THUMBNAIL_EDGE_PX).jpeg(JPEG_OPTIONS).toBuffer(),
    computeThumbhash(openPixels()),
  ]);
  return { imageBuffer, thumbnailBuffer, thumbhash };
}

export function normalizeBase64Image(base64) {
  return normalizeImage(Buffer.from(base64, 'base64'));
}
