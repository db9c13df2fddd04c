import { interleaveAds } from './searchResults.js';

const createMembers = (count) => Array.from({ length: count }, (_, index) => ({ id: `m${index}` }));
const ADS = [{ id: 'first' }, { id: 'second' }];

test('puts an ad after every tenth result', () => {
  const rows = interleaveAds(createMembers(25), ADS);
  const adRowIndexes = rows.flatMap((row, rowIndex) => (row.type === 'ad' ? [rowIndex] : []));
  expect(adRowIndexes).toEqual([10, 21]);
});

test('cycles through the ads across pages', () => {
  const adRows = interleaveAds(createMembers(30), ADS).filter((row) => row.type === 'ad');
  expect(adRows.map((row) => row.ad.id)).toEqual(['first', 'second', 'first']);
});

test('adds no row when there are no ads', () => {
  expect(interleaveAds(createMembers(20), [])).toHaveLength(20);
});
