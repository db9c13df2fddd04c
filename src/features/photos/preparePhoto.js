import { OperationError } from '@hidamari/functions/domain/errors.js';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PX,
  MAX_IMAGE_MEGAPIXELS,
} from '@hidamari/functions/domain/limits.js';

/** Checks a picked image against the limits and resolves to it as a resized JPEG in base64. */
export async function preparePhoto({ getFileSize, encodeJpeg, deleteFile }, source) {
  const byteCount = await getFileSize(source.uri);
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new OperationError(
      'imageTooLarge',
      `byteCount must be at most ${MAX_IMAGE_BYTES}, got ${byteCount}`,
    );
  }
  const megapixels = (source.width * source.height) / 1e6;
  if (megapixels > MAX_IMAGE_MEGAPIXELS) {
    throw new OperationError(
      'imageTooManyPixels',
      `megapixels must be at most ${MAX_IMAGE_MEGAPIXELS}, got ${megapixels}`,
    );
  }
  const jpeg = await encodeJpeg(source, MAX_IMAGE_EDGE_PX).catch((error) => {
    throw new OperationError('imageCorrupt', `encodeJpeg failed: ${error.message}`);
  });
  deleteFile(jpeg.uri);
  return jpeg.base64;
}
