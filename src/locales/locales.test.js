import { STATUS_BY_ERROR_CODE } from '@hidamari/functions/domain/errors.js';
import * as limits from '@hidamari/functions/domain/limits.js';
import { readdirSync, readFileSync } from 'node:fs';
import { ERROR_CODE_BY_FIREBASE_CODE } from '../api/errorCodes.js';
import * as enNamespaces from './en/index.js';
import * as jaNamespaces from './ja/index.js';

const SCHEMA_DIRECTORY = 'functions/domain/schemas';
// Codes are string arguments of valibot's actions, so they are found by their naming pattern.
const VALIDATION_CODE_PATTERN =
  /(?<=')(?:[a-z]\w*(?:Required|Invalid|Too[A-Z]\w+|UnderAge|OverAge|Limit|ContactDetails)|tooMany\w+)(?=')/g;

function flattenTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name),
  );
}

const en = Object.fromEntries(flattenTexts(enNamespaces));
const ja = Object.fromEntries(flattenTexts(jaNamespaces));
const keys = Object.keys(en);

const listPlaceholders = (text) => text.match(/(?<={{).*?(?=}})/g) ?? [];
const isLimitName = (name) => name === name.toUpperCase();

function listValidationCodes() {
  return readdirSync(SCHEMA_DIRECTORY)
    .filter((fileName) => !fileName.endsWith('.test.js'))
    .map((fileName) => readFileSync(`${SCHEMA_DIRECTORY}/${fileName}`, 'utf8'))
    .flatMap((source) => source.match(VALIDATION_CODE_PATTERN) ?? []);
}

test('English and Japanese have the same keys', () => {
  expect(Object.keys(ja).sort()).toEqual([...keys].sort());
});

// A language may omit a value, as Japanese often does with a name.
test("one language's placeholders include all of the other's, in every text", () => {
  const mismatchedKeys = keys.filter((key) => {
    const [enNames, jaNames] = [en[key], ja[key]].map((text) => new Set(listPlaceholders(text)));
    return new Set([...enNames, ...jaNames]).size > Math.max(enNames.size, jaNames.size);
  });

  expect(mismatchedKeys).toEqual([]);
});

test('every limit that a text names exists', () => {
  const limitNames = [en, ja].flatMap(Object.values).flatMap(listPlaceholders).filter(isLimitName);

  expect(limitNames.filter((name) => !(name in limits))).toEqual([]);
});

// Hermes has no Intl.PluralRules, so i18next selects `_one` for a count of 1 in Japanese too.
test('every Japanese plural has a singular with the same text', () => {
  const pluralKeys = keys.filter((key) => key.endsWith('_other'));

  expect(pluralKeys.filter((key) => ja[key.replace(/_other$/, '_one')] !== ja[key])).toEqual([]);
});

test('every errorCode has a text', () => {
  const errorCodes = [
    ...Object.keys(STATUS_BY_ERROR_CODE),
    ...Object.values(ERROR_CODE_BY_FIREBASE_CODE),
  ];

  expect(errorCodes.filter((code) => !en[`errors.${code}`])).toEqual([]);
});

test('every validation code has a text', () => {
  const codes = listValidationCodes();

  expect(codes).toContain('nicknameTooLong');
  expect(codes.filter((code) => !en[`validation.${code}`] && !en[`errors.${code}`])).toEqual([]);
});
