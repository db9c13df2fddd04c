const REQUIRED_FIREBASE_VARIABLES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

/** Returns the Firebase settings of the Expo config, or throws naming each one that is missing. */
export function readFirebaseConfig(expoConfig) {
  const { firebase } = expoConfig.extra;
  const missingVariables = Object.entries(REQUIRED_FIREBASE_VARIABLES)
    .filter(([key]) => !firebase?.[key])
    .map(([, variableName]) => variableName);
  if (missingVariables.length > 0) {
    throw new Error(
      `Firebase settings are missing: set ${missingVariables.join(', ')} and build again.`,
    );
  }
  return firebase;
}

export function readAppInfo(expoConfig) {
  return { version: expoConfig.version, supportEmail: expoConfig.extra.supportEmail };
}
