import { existsSync } from 'node:fs';

import * as v from 'valibot';

import { COVER_GRADIENT_COUNT, PROPOSAL_COVER_ART_NAMES } from '../domain/communityCovers.js';
import { communityEditSchema } from '../domain/schemas/community.js';
import catalog from './communities.json' with { type: 'json' };

test('has at least 72 communities, 24 of them about children', () => {
  expect(catalog.length).toBeGreaterThanOrEqual(72);
  expect(catalog.filter(({ category }) => category === 'children').length).toBeGreaterThanOrEqual(
    24,
  );
});

test.each([
  ['id', ({ id }) => id],
  ['Japanese name', ({ name }) => name.ja],
  ['English name', ({ name }) => name.en],
  ['cover', ({ cover }) => cover.art],
])('gives each community its own %s', (fieldName, getValue) => {
  expect(new Set(catalog.map(getValue)).size).toBe(catalog.length);
});

test('meets the limits of a moderator-edited community', () => {
  const schema = v.omit(communityEditSchema, ['cover']);

  expect(catalog.filter((entry) => !v.is(schema, entry))).toEqual([]);
  expect(catalog.filter(({ cover }) => !(cover.gradientIndex < COVER_GRADIENT_COUNT))).toEqual([]);
});

test('has a kana reading for each name that contains kanji', () => {
  const entriesWithoutReading = catalog.filter(
    ({ name, keywords }) =>
      /\p{Script=Han}/u.test(name.ja) && !keywords.some((keyword) => /^[ぁ-んー]+$/.test(keyword)),
  );

  expect(entriesWithoutReading).toEqual([]);
});

test('has an image for every catalog and proposal cover', () => {
  const artNames = [...catalog.map(({ cover }) => cover.art), ...PROPOSAL_COVER_ART_NAMES];
  const hasImage = (name) => existsSync(new URL(`../../assets/art/${name}.webp`, import.meta.url));

  expect(artNames.filter((name) => !hasImage(name))).toEqual([]);
});
