/**
 * Returns `newestPage` followed by the older entries of `loadedItems`; both are newest first.
 * Without an item in common there can be a gap between the two, so the older entries are dropped.
 */
export function mergeNewestPage(loadedItems, newestPage, { pageSize, sortField }) {
  if (newestPage.length < pageSize) return newestPage;
  const boundary = newestPage.at(-1);
  const boundaryIndex = loadedItems.findIndex(
    (item) => item.id === boundary.id && item[sortField] === boundary[sortField],
  );
  if (boundaryIndex === -1) return newestPage;
  return appendOlderItems(newestPage, loadedItems.slice(boundaryIndex + 1));
}

export function appendOlderItems(items, olderItems) {
  const itemIds = new Set(items.map(({ id }) => id));
  return [...items, ...olderItems.filter(({ id }) => !itemIds.has(id))];
}
