import { readdir } from 'node:fs/promises';

const SCENARIO_DIRECTORY = new URL('../../screenshots/', import.meta.url);

async function loadFeatureScenarios(feature) {
  const { default: scenarios } = await import(new URL(`${feature}.js`, SCENARIO_DIRECTORY));
  return scenarios.map((scenario) => ({ ...scenario, feature }));
}

async function loadFilteredScenarios(filter, features) {
  const [feature, namePrefix = ''] = filter.split('/');
  if (!features.includes(feature)) {
    throw new Error(`Unknown feature "${feature}"; the features are ${features.join(', ')}`);
  }
  const scenarios = await loadFeatureScenarios(feature);
  const matchingScenarios = scenarios.filter(({ name }) => name.startsWith(namePrefix));
  if (matchingScenarios.length === 0) throw new Error(`No scenario matches "${filter}"`);
  return matchingScenarios;
}

/** Each filter is `<feature>` or `<feature>/<scenario name prefix>`; no filter selects all. */
export async function loadScenarios(filters) {
  const features = (await readdir(SCENARIO_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fileName.slice(0, -'.js'.length));
  const scenarioLists = await Promise.all(
    (filters.length > 0 ? filters : features).map((filter) =>
      loadFilteredScenarios(filter, features),
    ),
  );
  return scenarioLists.flat();
}
