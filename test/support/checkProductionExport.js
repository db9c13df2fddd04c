import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from './runCommand.js';

const PLATFORMS = ['ios', 'android'];
// Source map paths are relative to the repository root and start with a slash.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

async function assertProductionBundle(exportDirectory, platform) {
  const { fileMetadata } = await readJson(path.join(exportDirectory, 'metadata.json'));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  if (!bundlePath.endsWith('.hbc')) throw new Error(`${bundlePath} is not Hermes bytecode`);

  const { sources } = await readJson(`${bundlePath}.map`);
  // Without this, a change in the path format would make the next check pass vacuously.
  if (!sources.includes('/App.js')) throw new Error(`${bundlePath}.map does not list /App.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

runCommand(async () => {
  for (const platform of PLATFORMS) await assertProductionBundle(process.argv[2], platform);
  return true;
});
