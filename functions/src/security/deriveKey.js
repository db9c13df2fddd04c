import { Buffer } from 'node:buffer';
import { hkdfSync } from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** Derives an independent 256-bit key for each `purpose` from the one app secret. */
export function deriveKey(appSecret, purpose) {
  return Buffer.from(hkdfSync('sha256', appSecret, 'hidamari', purpose, KEY_LENGTH_BYTES));
}
