import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { OperationError } from '../../domain/errors.js';
import { deriveKey } from '../security/deriveKey.js';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const serializeValue = (value) =>
  value instanceof Timestamp ? [value.seconds, value.nanoseconds] : value;
const deserializeValue = (value) => (Array.isArray(value) ? new Timestamp(...value) : value);

/**
 * Encrypts the sort values of a document, which can include another member's birth date.
 * The cursor decrypts only with the same `scope`.
 */
export function encryptCursor(appSecret, scope, sortValues) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(appSecret, 'cursor'), iv);
  cipher.setAAD(Buffer.from(scope));
  const plaintext = JSON.stringify(sortValues.map(serializeValue));
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

export function decryptCursor(appSecret, scope, cursor) {
  const bytes = Buffer.from(cursor, 'base64url');
  const key = deriveKey(appSecret, 'cursor');
  try {
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_LENGTH), {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAAD(Buffer.from(scope));
    decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
    const ciphertext = bytes.subarray(IV_LENGTH + TAG_LENGTH);
    const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    return JSON.parse(plaintext.toString('utf8')).map(deserializeValue);
  } catch {
    throw new OperationError('invalidCursor', 'cursor was not issued for this caller and list');
  }
}
