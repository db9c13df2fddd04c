const getFieldMode = (field) => field.order ?? field.arrayConfig;
const formatField = (field) => `${field.fieldPath} ${getFieldMode(field)}`;
const formatFields = (fields) => fields.map(formatField).join(', ');
const getEqualityKey = (field) => `${field.fieldPath}${field.arrayConfig ? '[]' : ''}`;
const omitDocumentId = (fields) => fields.filter(({ fieldPath }) => fieldPath !== '__name__');

function parseReport({ index }) {
  const [, collectionGroup] = /collectionGroups\/([^/]+)/.exec(index.name);
  return { collectionGroup, queryScope: index.queryScope, fields: omitDocumentId(index.fields) };
}

// The emulator lists equality fields first, ascending and in alphabetical order.
function canBeEqualityFields(fields) {
  const fieldPaths = fields.filter(({ order }) => order).map(({ fieldPath }) => fieldPath);
  return (
    fields.every(({ order }) => order !== 'DESCENDING') &&
    fieldPaths.join() === fieldPaths.toSorted().join()
  );
}

// Firestore merges indexes that end in the query's sort fields and together cover its equalities.
function isCoveredByMerge(equalityFields, sortFields, indexes) {
  const equalityKeys = equalityFields.map(getEqualityKey);
  const coveredKeys = indexes
    .map(({ fields }) => omitDocumentId(fields))
    .filter((fields) => formatFields(fields.slice(-sortFields.length)) === formatFields(sortFields))
    .map((fields) => fields.slice(0, -sortFields.length).map(getEqualityKey))
    .filter((keys) => keys.every((key) => equalityKeys.includes(key)))
    .flat();
  return equalityKeys.every((key) => coveredKeys.includes(key));
}

function hasCompositeIndex({ collectionGroup, queryScope, fields }, { indexes }) {
  const candidates = indexes.filter(
    (index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope,
  );
  return fields.some(
    (field, sortIndex) =>
      sortIndex > 0 &&
      canBeEqualityFields(fields.slice(0, sortIndex)) &&
      isCoveredByMerge(fields.slice(0, sortIndex), fields.slice(sortIndex), candidates),
  );
}

// Single-field indexes are automatic only at collection scope, and an override replaces them.
function hasSingleFieldIndex({ collectionGroup, queryScope }, field, { fieldOverrides = [] }) {
  const override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === field.fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) =>
      (index.queryScope ?? 'COLLECTION') === queryScope &&
      getFieldMode(index) === getFieldMode(field),
  );
}

function isEqualityOnly({ collectionGroup, fields }, equalityOnlyFields) {
  const fieldPaths = equalityOnlyFields[collectionGroup] ?? [];
  return (
    canBeEqualityFields(fields) && fields.every(({ fieldPath }) => fieldPaths.includes(fieldPath))
  );
}

/**
 * Returns a description of each index in the emulator's usage `reports` that `indexConfig` (the
 * content of firestore.indexes.json) does not provide.
 */
export function findMissingIndexes({ reports, indexConfig, equalityOnlyFields }) {
  function isProvided(index) {
    const needsNoComposite = index.fields.length <= 1 || isEqualityOnly(index, equalityOnlyFields);
    return (
      hasCompositeIndex(index, indexConfig) ||
      (needsNoComposite &&
        index.fields.every((field) => hasSingleFieldIndex(index, field, indexConfig)))
    );
  }

  const descriptions = reports
    .map(parseReport)
    .filter((index) => !isProvided(index))
    .map(
      (index) => `${index.collectionGroup} (${index.queryScope}): ${formatFields(index.fields)}`,
    );
  return [...new Set(descriptions)];
}
