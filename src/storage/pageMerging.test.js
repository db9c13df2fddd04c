import { appendOlderItems, mergeNewestPage } from './pageMerging.js';

const OPTIONS = { pageSize: 3, sortField: 'time' };

// 'a9 b8' is item a at time 9, then item b at time 8.
const parseItems = (text) => text.split(' ').map(([id, time]) => ({ id, time: Number(time) }));

test.each([
  ['keeps an item that a new one pushes off the page', 'c3 b2 a1', 'd4 c3 b2', 'd4 c3 b2 a1'],
  ['moves an updated older item to the top', 'd4 c3 b2 a1', 'a5 d4 c3', 'a5 d4 c3 b2'],
  ['drops an item that left the page', 'e5 d4 c3 b2 a1', 'e5 c3 b2', 'e5 c3 b2 a1'],
  ['drops older items behind a possible gap', 'c3 b2 a1', 'g7 f6 e5', 'g7 f6 e5'],
  ['does not take an updated item for an overlap', 'c3 b2 a1', 'g9 f8 c7', 'g9 f8 c7'],
  ['takes a short page as the whole list', 'd4 c3 b2 a1', 'd4 c3', 'd4 c3'],
])('mergeNewestPage %s', (_, loadedItems, newestPage, expectedItems) => {
  expect(mergeNewestPage(parseItems(loadedItems), parseItems(newestPage), OPTIONS)).toEqual(
    parseItems(expectedItems),
  );
});

test('appendOlderItems skips an item that is already loaded', () => {
  expect(appendOlderItems(parseItems('c3 b2'), parseItems('b2 a1'))).toEqual(
    parseItems('c3 b2 a1'),
  );
});
