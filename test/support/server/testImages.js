import { createCipheriv } from 'node:crypto';

import sharp from 'sharp';

export function createSolidImage(width, height, background = 'orange') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Reproducible pseudo-random bytes: the key stream of a fixed key. */
export function createNoiseBytes(byteLength) {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  return cipher.update(Buffer.alloc(byteLength));
}

/** Full-contrast noise in every channel, which JPEG compresses worst. */
export function createNoiseImage(width, height) {
  const pixels = createNoiseBytes(width * height * 3).map((byte) => (byte < 128 ? 0 : 255));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function createJpegBase64() {
  return (await createSolidImage(64, 64).jpeg().toBuffer()).toString('base64');
}
