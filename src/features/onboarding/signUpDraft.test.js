import { openStorage } from '../../storage/openStorage.js';
import { readDraft, saveDraft } from './signUpDraft.js';

const NOW = new Date('2024-02-29T12:00:00+09:00');

async function saveAndReload(changes, now = NOW) {
  const storage = await openStorage('signUp');
  const draft = { ...readDraft(storage), acceptsChildren: true, nickname: 'Aoi' };
  await saveDraft(storage, draft, now);
  await saveDraft(storage, { ...draft, ...changes }, now);
  return readDraft(await openStorage('signUp'));
}

test('restores the answers but not the password', async () => {
  const draft = await saveAndReload({ email: 'aoi@example.com', password: 'sunny-porch-42' });

  expect(draft).toMatchObject({ nickname: 'Aoi', email: 'aoi@example.com', password: '' });
});

test.each([
  ['partners with children are not accepted', { acceptsChildren: false }],
  ['the birth date gives an age of 17', { birthDate: '2006-03-01' }],
])('removes the stored answers when %s', async (_, changes) => {
  expect(await saveAndReload(changes)).toMatchObject({ nickname: '', birthDate: null });
});

test('stores the answers from 00:00 JST on the 18th birthday', async () => {
  const draft = await saveAndReload({ birthDate: '2006-03-01' }, new Date('2024-02-29T15:00:00Z'));

  expect(draft.birthDate).toBe('2006-03-01');
});

test('starts blank when the stored draft does not match the schema', async () => {
  const storage = await openStorage('signUp');
  await storage.write('draft', { routeName: 'Tabs', nickname: 'Aoi' });

  expect(readDraft(storage)).toMatchObject({ routeName: null, nickname: '' });
});
