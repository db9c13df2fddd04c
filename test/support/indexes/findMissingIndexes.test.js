import { findMissingIndexes } from './findMissingIndexes.js';

const createAscending = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const createDescending = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
const fromId = createAscending('fromId');
const toId = createAscending('toId');
const newestFirst = createDescending('createdAt');

function findMissingLikeIndexes(
  fields,
  { queryScope = 'COLLECTION', declaredFields = [], fieldOverrides, equalityFields },
) {
  const name = 'projects/demo/databases/(default)/collectionGroups/likes/indexes/_';
  const indexes = declaredFields.map((indexFields) => ({
    collectionGroup: 'likes',
    queryScope: 'COLLECTION',
    fields: indexFields,
  }));
  return findMissingIndexes({
    reports: [{ index: { name, queryScope, fields: [...fields, createAscending('__name__')] } }],
    indexConfig: { indexes, fieldOverrides },
    equalityOnlyFields: { likes: equalityFields },
  });
}

test('names the collection and fields of an undeclared index', () => {
  expect(findMissingLikeIndexes([toId, newestFirst], {})).toEqual([
    'likes (COLLECTION): toId ASCENDING, createdAt DESCENDING',
  ]);
});

test.each([
  ['equality fields in another order', [[toId, fromId, newestFirst]]],
  [
    'two indexes that Firestore merges',
    [
      [fromId, newestFirst],
      [toId, newestFirst],
    ],
  ],
])('accepts %s', (description, declaredFields) => {
  expect(findMissingLikeIndexes([fromId, toId, newestFirst], { declaredFields })).toEqual([]);
});

test.each([
  ['sorts in the other direction', [toId, createAscending('createdAt')]],
  ['has an additional equality field', [fromId, toId, newestFirst]],
])('does not accept an index that %s', (description, indexFields) => {
  expect(
    findMissingLikeIndexes([toId, newestFirst], { declaredFields: [indexFields] }),
  ).toHaveLength(1);
});

test('needs no composite index for fields listed as equality-only', () => {
  expect(findMissingLikeIndexes([fromId, toId], {})).toHaveLength(1);
  expect(findMissingLikeIndexes([fromId, toId], { equalityFields: ['fromId', 'toId'] })).toEqual(
    [],
  );
});

test('needs a field override for a single-field collection group query', () => {
  const queryScope = 'COLLECTION_GROUP';
  const fieldOverrides = [
    { collectionGroup: 'likes', fieldPath: 'toId', indexes: [{ order: 'ASCENDING', queryScope }] },
  ];
  expect(findMissingLikeIndexes([toId], { queryScope })).toHaveLength(1);
  expect(findMissingLikeIndexes([toId], { queryScope, fieldOverrides })).toEqual([]);
});
