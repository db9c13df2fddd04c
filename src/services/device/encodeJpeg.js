import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** Converts an image of any format, HEIC included, to a JPEG with a long edge of `maxEdgePx`. */
export async function encodeJpeg({ uri, width, height }, maxEdgePx) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  return { uri: result.uri, base64: result.base64 };
}
