import { getPorts } from '../../../dev/ports.js';
import { LOOPBACK_HOST } from '../../../dev/settings.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { FIRESTORE_CONNECTION_LOG_PATTERN } from '../expectedLogs.js';
import { createOperationFaults, OPERATION_URL_PATTERN } from '../operationFaults.js';
import { createInteractions } from './createInteractions.js';

const ACTION_TIMEOUT_MS = 30_000;
const PAGE_LOAD_TIMEOUT_MS = 120_000;
const LOCALES = { en: 'en-US', ja: 'ja-JP' };
// Chromium logs every refused request, including the refusals that the app handles.
const FAILED_REQUEST_LOG_PATTERN = /^Failed to load resource/;

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

function collectErrors(page) {
  const errors = [];
  const expectedPatterns = [FAILED_REQUEST_LOG_PATTERN, FIRESTORE_CONNECTION_LOG_PATTERN];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isExpected = expectedPatterns.some((pattern) => pattern.test(message.text()));
    if (message.type() === 'error' && !isExpected) errors.push(`console.error: ${message.text()}`);
  });
  return errors;
}

async function applyFault(route, operationFaults) {
  const request = route.request();
  const fault = await operationFaults.resolveFault(request.url(), request.postData());
  if (!fault) return route.continue();
  if (fault.type === 'respond') return route.fulfill({ status: fault.status, json: fault.body });
  if (fault.type === 'dropResponse') await route.fetch();
  return route.abort();
}

/** Opens the browser preview in a new, empty context. The options are those of `renderApp`. */
export async function openApp(browser, { member, language = 'en', fakeState = {}, faults } = {}) {
  const context = await browser.newContext({
    viewport: DEFAULT_VIEWPORT,
    deviceScaleFactor: 2,
    locale: LOCALES[language],
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);

  const operationFaults = createOperationFaults();
  faults?.(operationFaults.controls);
  await context.route(OPERATION_URL_PATTERN, (route) => applyFault(route, operationFaults));
  // Keeps Metro from reloading the page when a source file is saved during a run.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});

  const page = await context.newPage();
  const errors = collectErrors(page);
  const callPreview = (method, ...parameters) =>
    page.evaluate(
      async (call) => void (await globalThis.hidamariPreview[call.method](...call.parameters)),
      { method, parameters },
    );
  const setFakeState = (overrides) => callPreview('setFakeState', overrides);

  async function loadPage() {
    await page.goto(`http://${LOOPBACK_HOST}:${getPorts().preview}`);
    if (!(await page.evaluate(() => 'hidamariPreview' in globalThis))) {
      throw new Error(`The preview did not start:\n${errors.join('\n')}`);
    }
  }

  // The emulator keeps queueing messages for a page that disappears with its listeners open.
  async function unloadPage() {
    await callPreview('closeListeners');
    await page.goto('about:blank');
  }

  await loadPage();
  if (member) await callPreview('signIn', member.email, member.password);
  await setFakeState(fakeState);

  return {
    ...createInteractions(page),
    ...operationFaults.controls,
    t: createI18n(language).t,
    page,
    errors,
    setFakeState,
    goOffline: () => setFakeState({ isOffline: true }),
    goOnline: () => setFakeState({ isOffline: false }),
    setNextPhoto: (photo) => callPreview('setNextPhoto', photo),
    restart: () => unloadPage().then(loadPage),
    close: () => unloadPage().finally(() => context.close()),
  };
}
