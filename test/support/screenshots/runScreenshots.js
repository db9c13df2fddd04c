import { rm } from 'node:fs/promises';
import path from 'node:path';
import { seedDatabase } from '../../../dev/seed/seedDatabase.js';
import { REPOSITORY_ROOT } from '../../../dev/stack/paths.js';
import { launchBrowser } from '../browser/launchBrowser.js';
import { runCommand } from '../runCommand.js';
import { runWithOwnStack } from '../runWithOwnStack.js';
import { loadScenarios } from './loadScenarios.js';
import { parseOptions } from './parseOptions.js';
import { runScenario } from './runScenario.js';
import { writeContactSheets } from './writeContactSheets.js';

const PORT_OFFSET = 300;

/** Resolves to the number of scenario runs that failed. */
async function captureFeature({ browser, feature, scenarios, options }) {
  const featureDirectory = path.join(REPOSITORY_ROOT, 'screenshots', feature);
  await rm(path.join(featureDirectory, 'failures'), { recursive: true, force: true });

  const results = [];
  for (const scenario of scenarios.filter((candidate) => candidate.feature === feature)) {
    for (const language of options.languages) {
      const result = await runScenario({ browser, scenario, language, featureDirectory, options });
      const status = result.failureLines.length > 0 ? 'FAIL' : 'ok  ';
      const heading = `${status} ${feature}/${scenario.name} (${language})`;
      console.log([heading, ...result.failureLines].join('\n'));
      results.push(result);
    }
  }

  const captures = results.flatMap((result) => result.captures);
  const sheetPaths = await writeContactSheets(captures, featureDirectory);
  sheetPaths.forEach((sheetPath) => console.log(`     ${path.relative('.', sheetPath)}`));
  return results.filter(({ failureLines }) => failureLines.length > 0).length;
}

async function captureScenarios(scenarios, options) {
  const browser = await launchBrowser();
  let failureCount = 0;
  for (const feature of new Set(scenarios.map((scenario) => scenario.feature))) {
    failureCount += await captureFeature({ browser, feature, scenarios, options });
  }
  await browser.close();
  console.log(`${failureCount} of ${scenarios.length * options.languages.length} runs failed`);
  return failureCount === 0;
}

runCommand(async () => {
  const options = parseOptions();
  const scenarios = await loadScenarios(options.filters);
  const task = () => captureScenarios(scenarios, options);
  if (options.shouldAttach) return task();
  return runWithOwnStack(
    { portOffset: PORT_OFFSET, needsPreview: true, loadData: seedDatabase },
    task,
  );
});
