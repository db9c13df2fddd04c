import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { FIRESTORE_CONNECTION_LOG_PATTERN } from '../expectedLogs.js';
import { unmountAndCleanUp } from './cleanupTasks.js';
import { listAccessibilityViolations, listBareStrings } from './controls.js';
import { closeConnections, installNetwork, operationFaults } from './network.js';

const ASYNC_TIMEOUT_MS = 30_000;

let consoleErrors = [];

installNetwork();
configure({ asyncUtilTimeout: ASYNC_TIMEOUT_MS });

// Updates come from real network responses at any time, so they cannot be wrapped in act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const logWarning = console.warn;
console.warn = (...parameters) => {
  if (!FIRESTORE_CONNECTION_LOG_PATTERN.test(format(...parameters))) logWarning(...parameters);
};
console.error = (...parameters) => {
  const message = format(...parameters);
  if (!FIRESTORE_CONNECTION_LOG_PATTERN.test(message))
    consoleErrors.push(`console.error: ${message}`);
};

afterEach(async () => {
  const isRendered = !screen.isDetached && screen.toJSON() !== null;
  const violations = isRendered ? [...listAccessibilityViolations(), ...listBareStrings()] : [];

  await unmountAndCleanUp();
  await closeConnections();
  operationFaults.clearFaults();
  await AsyncStorage.clear();

  const failures = new Set([...violations, ...consoleErrors]);
  consoleErrors = [];
  if (failures.size > 0) throw new Error([...failures].join('\n\n'));
});
