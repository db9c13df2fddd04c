import path from 'node:path';
import { createI18n } from '../../../src/locales/createI18n.js';
import { openApp } from '../browser/openApp.js';
import { eraseCreatedMembers } from '../fixtures/index.js';
import { captureVariants } from './captureVariants.js';

async function saveFailurePicture(app, filePath) {
  await app.page.screenshot({ path: filePath });
  return `Picture: ${path.relative('.', filePath)}`;
}

/** Resolves to the scenario's captures and, if it failed, the lines that describe the failure. */
export async function runScenario({ browser, scenario, language, featureDirectory, options }) {
  const apps = [];
  const captures = [];
  const failureLines = [];

  async function openScenarioApp(appOptions) {
    const app = await openApp(browser, { language, ...appOptions });
    apps.push(app);
    async function captureState(name, { height } = {}) {
      const captureOptions = { featureDirectory, name, height, language, options };
      captures.push(...(await captureVariants(app.page, captureOptions)));
    }
    return { ...app, capture: captureState };
  }

  try {
    await scenario.run({ openApp: openScenarioApp, t: createI18n(language).t, language });
  } catch (error) {
    failureLines.push(error.stack);
  }
  failureLines.push(...new Set(apps.flatMap((app) => app.errors)));

  if (failureLines.length > 0 && apps.length > 0) {
    const filePath = path.join(featureDirectory, 'failures', `${scenario.name}-${language}.png`);
    failureLines.push(await saveFailurePicture(apps.at(-1), filePath).catch(String));
  }
  await Promise.all(apps.map((app) => app.close()));
  // They would be the most recently active members in every later scenario's lists.
  await eraseCreatedMembers();
  return { captures, failureLines };
}
