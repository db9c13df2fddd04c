import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { LOOPBACK_HOST } from '../settings.js';

const MIN_JAVA_VERSION = 17;

export function assertPrerequisites() {
  if (spawnSync('sh', ['-c', 'command -v firebase']).status !== 0) {
    throw new Error('The Firebase CLI is not on PATH: npm install -g firebase-tools@14.27.0');
  }
  const javaOutput = spawnSync('java', ['-version'], { encoding: 'utf8' }).stderr ?? '';
  const javaVersion = Number(/version "(\d+)/.exec(javaOutput)?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new Error(`The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on PATH.`);
  }
}

export async function assertPortsAvailable(portsByName, bindAddress) {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, bindAddress);
    await once(server, 'listening').catch((error) => {
      throw new Error(
        `Port ${port} (${name}) is not available (${error.code}): free it, or shift all ports with HIDAMARI_PORT_OFFSET.`,
      );
    });
    await once(server.close(), 'close');
  }
}

export function findLanAddress() {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!entry) throw new Error('--lan needs a network interface with an IPv4 address; found none.');
  return entry.address;
}

export function getBindAddress(host) {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}
