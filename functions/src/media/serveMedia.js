import { getMediaReference } from './firestoreMediaStore.js';
import { isIdImageKey, verifySignedMediaQuery } from './mediaUrls.js';

function sendError(response, statusCode, headers = {}) {
  response.writeHead(statusCode, { 'Cache-Control': 'no-store', ...headers }).end();
}

/** Answers a signed URL of the Firestore MediaStore with the JPEG, 403 or 404. */
export async function serveMedia(context, request, response) {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    return sendError(response, 405, { Allow: 'GET, HEAD' });
  }
  const grant = verifySignedMediaQuery(context, new URLSearchParams(request.url.split('?')[1]));
  if (!grant) return sendError(response, 403);

  const file = await getMediaReference(context.firestore, grant.key).get();
  if (!file.exists) return sendError(response, 404);
  const { bytes, urlsRevokedAt } = file.data();
  if (urlsRevokedAt && grant.issuedAt <= urlsRevokedAt.toMillis()) return sendError(response, 403);

  const maxAgeSeconds = Math.floor(grant.remainingMs / 1000);
  response
    .writeHead(200, {
      'Content-Type': 'image/jpeg',
      'Content-Length': bytes.length,
      'Cache-Control': isIdImageKey(grant.key) ? 'no-store' : `private, max-age=${maxAgeSeconds}`,
      'X-Content-Type-Options': 'nosniff',
    })
    .end(bytes);
}
