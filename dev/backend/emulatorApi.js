import { LOOPBACK_HOST, PROJECT_ID } from '../settings.js';

async function sendRequest(port, method, path, body) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`);
  return response.json();
}

/** Production projects have e-mail enumeration protection on; the emulator starts with it off. */
export function enableEmailPrivacy(ports) {
  return sendRequest(ports.auth, 'PATCH', `/emulator/v1/projects/${PROJECT_ID}/config`, {
    emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
  });
}

/** The unused password reset and verification links, which the emulator mails to no one. */
export async function listEmailLinks(ports) {
  const path = `/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  return (await sendRequest(ports.auth, 'GET', path)).oobCodes;
}

/** The emulator starts a process per concurrent trigger, which a bulk write must avoid. */
export async function runWithoutTriggers(ports, task) {
  await sendRequest(ports.hub, 'PUT', '/functions/disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await sendRequest(ports.hub, 'PUT', '/functions/enableBackgroundTriggers');
  }
}
