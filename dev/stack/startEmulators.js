import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../settings.js';
import { startProcess } from './childProcesses.js';
import { createLogDirectory, REPOSITORY_ROOT } from './paths.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

/** The CLI takes ports only from its config file, which must sit in the repository root. */
async function writeEmulatorConfig(ports, bindAddress) {
  const config = JSON.parse(await readFile(path.join(REPOSITORY_ROOT, 'firebase.dev.json')));
  for (const name of EMULATOR_NAMES) {
    config.emulators[name] = { host: bindAddress, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
  const configPath = path.join(REPOSITORY_ROOT, `firebase.${ports.firestore}.local`);
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
}

export async function startEmulators({ host, bindAddress, ports }) {
  const configPath = await writeEmulatorConfig(ports, bindAddress);
  const logDirectory = createLogDirectory(ports);
  return startProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
    ],
    cwd: logDirectory,
    env: {
      HIDAMARI_HOST: host,
      HIDAMARI_FAKE_SERVICES_PORT: String(ports.fakeServices),
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
      // Stops the CLI from fetching its message of the day.
      CI: 'true',
    },
    logPath: path.join(logDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
  }).finally(() => rm(configPath));
}
