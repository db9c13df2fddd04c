import path from 'node:path';
import { getPorts } from '../ports.js';
import { LOOPBACK_HOST } from '../settings.js';
import { startProcess } from './childProcesses.js';
import { createLogDirectory, REPOSITORY_ROOT } from './paths.js';

async function startExpo({ name, projectDirectory, host, ports }) {
  const expoProcess = await startProcess({
    name: `Metro (${projectDirectory})`,
    command: path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo'),
    args: [
      'start',
      projectDirectory,
      `--port=${ports[name]}`,
      host === LOOPBACK_HOST ? '--localhost' : '--lan',
    ],
    cwd: REPOSITORY_ROOT,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    logPath: path.join(createLogDirectory(ports), `${name}.log`),
    readyPattern: /Waiting on/,
  });
  return { ...expoProcess, url: `http://${host}:${ports[name]}` };
}

export function startPhoneMetro({ host = LOOPBACK_HOST, ports = getPorts() } = {}) {
  return startExpo({ name: 'metro', projectDirectory: 'dev', host, ports });
}

/** Resolves once the bundle is built. A bundling error is shown in the page, not thrown here. */
export async function startPreview({ host = LOOPBACK_HOST, ports = getPorts() } = {}) {
  const preview = await startExpo({
    name: 'preview',
    projectDirectory: 'dev/preview',
    host,
    ports,
  });
  const html = await (await fetch(preview.url)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  await (await fetch(new URL(bundlePath, preview.url))).arrayBuffer();
  return preview;
}
