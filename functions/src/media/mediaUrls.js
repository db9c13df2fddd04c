import { Buffer } from 'node:buffer';
import { createHmac, timingSafeEqual } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { deriveKey } from '../security/deriveKey.js';

const ID_IMAGE_URL_LIFETIME_MS = 5 * MINUTE_MS;
const PHOTO_URL_LIFETIME_MS = DAY_MS;

export function isIdImageKey(key) {
  return key.startsWith('id/');
}

function getUrlLifetimeMs(key) {
  return isIdImageKey(key) ? ID_IMAGE_URL_LIFETIME_MS : PHOTO_URL_LIFETIME_MS;
}

function computeSignature(appSecret, key, expiresAt) {
  return createHmac('sha256', deriveKey(appSecret, 'mediaUrl'))
    .update(JSON.stringify([key, expiresAt]))
    .digest('base64url');
}

export function createSignedMediaUrl({ appSecret, baseUrl, now }, key) {
  const expiresAt = String(now.getTime() + getUrlLifetimeMs(key));
  const signature = computeSignature(appSecret, key, expiresAt);
  return `${baseUrl}?${new URLSearchParams({ key, expiresAt, signature })}`;
}

/** Returns `{ key, issuedAt, remainingMs }` for an unaltered, unexpired query, or else null. */
export function verifySignedMediaQuery({ appSecret, now }, searchParams) {
  const key = searchParams.get('key');
  const expiresAt = searchParams.get('expiresAt');
  const signature = Buffer.from(searchParams.get('signature') ?? '');
  const expectedSignature = Buffer.from(computeSignature(appSecret, key, expiresAt));
  const isAuthentic =
    signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
  const remainingMs = Number(expiresAt) - now.getTime();
  if (!isAuthentic || remainingMs <= 0) return null;
  return { key, issuedAt: Number(expiresAt) - getUrlLifetimeMs(key), remainingMs };
}
