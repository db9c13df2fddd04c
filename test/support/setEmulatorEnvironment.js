const portOffset = Number(process.env.HIDAMARI_PORT_OFFSET ?? 0);

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${8080 + portOffset}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${9099 + portOffset}`;
process.env.GCLOUD_PROJECT = 'demo-hidamari';
process.env.METADATA_SERVER_DETECTION = 'none';
