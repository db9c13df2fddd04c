import { setUpTestServer } from '../../../test/support/server/createTestServer.js';
import { readPage } from './readPage.js';

const server = setUpTestServer();

// Every document has the same sort value, so only the document id orders them.
async function createRows(rowCount) {
  const batch = server.firestore.batch();
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const documentId = String(rowIndex).padStart(3, '0');
    batch.set(server.firestore.doc(`rows/${documentId}`), { rank: 1, rowIndex });
  }
  await batch.commit();
}

function readRows({ cursor, isVisible = () => true }) {
  return readPage(
    { ...server.createContext(), caller: { uid: 'viewer' } },
    {
      listName: 'rows',
      query: server.firestore.collection('rows'),
      orderBy: [['rank', 'asc']],
      pageSize: 3,
      cursor,
      selectItems: (rows) => rows.map((row) => row.get('rowIndex')).filter(isVisible),
    },
  );
}

test('continues after tied sort values and ends with a null cursor', async () => {
  await createRows(5);

  const firstPage = await readRows({});
  const secondPage = await readRows({ cursor: firstPage.nextCursor });

  expect(firstPage.items).toEqual([0, 1, 2]);
  expect(secondPage).toEqual({ items: [3, 4], nextCursor: null });
});

test('fills the page past hidden candidates', async () => {
  await createRows(9);

  const page = await readRows({ isVisible: (rowIndex) => rowIndex % 2 === 1 });

  expect(page.items).toEqual([1, 3, 5]);
});

test('stops at the scan cap with a cursor that resumes the scan', async () => {
  await createRows(17);
  const isVisible = (rowIndex) => rowIndex >= 15;

  const firstPage = await readRows({ isVisible });
  const secondPage = await readRows({ isVisible, cursor: firstPage.nextCursor });

  expect(firstPage.items).toEqual([]);
  expect(secondPage.items).toEqual([15, 16]);
});
