import { readFileSync } from 'node:fs';
import { ART_CREDITS, LICENCE_TEXTS, SOFTWARE_CREDITS } from './credits.js';

const readManifest = (directory) => JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));

function matchesPattern(packageName, pattern) {
  return pattern.endsWith('*')
    ? packageName.startsWith(pattern.slice(0, -1))
    : packageName === pattern;
}

test('credits every dependency of the app with the licence that it declares', () => {
  const packageNames = Object.keys(readManifest('.').dependencies).filter(
    (name) => !name.startsWith('@hidamari/'),
  );
  const findCredit = (name) =>
    SOFTWARE_CREDITS.find(({ packages }) =>
      packages.some((pattern) => matchesPattern(name, pattern)),
    );

  expect(packageNames.map((name) => [name, findCredit(name)?.licence])).toEqual(
    packageNames.map((name) => [name, readManifest(`node_modules/${name}`).license]),
  );
});

test('has the text of every credited licence', () => {
  const licences = [...ART_CREDITS, ...SOFTWARE_CREDITS].map(({ licence }) => licence);
  expect(new Set(Object.keys(LICENCE_TEXTS))).toEqual(new Set(licences));
});
