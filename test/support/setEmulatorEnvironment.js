import { getPorts } from '../../dev/ports.js';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/settings.js';

const ports = getPorts();

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.METADATA_SERVER_DETECTION = 'none';
