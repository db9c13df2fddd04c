import { buildPhotoTiles } from './buildPhotoTiles.js';

const PHOTOS = [
  { id: 'first', review: 'approved' },
  { id: 'second', review: 'rejected' },
];
const UNCHANGED_TILES = ['first approved', 'second rejected'];
const error = new Error('uploadFailed');

test.each([
  [
    'appends new uploads in order',
    [{ photoId: 'third' }, { photoId: 'fourth', error }],
    [...UNCHANGED_TILES, 'third uploading', 'fourth failed'],
  ],
  [
    'shows a replacement at the index of the replaced photo',
    [{ photoId: 'third', replacedPhotoId: 'first' }],
    ['third uploading', 'second rejected'],
  ],
  [
    'appends a replacement whose photo has been deleted',
    [{ photoId: 'third', replacedPhotoId: 'deleted' }],
    [...UNCHANGED_TILES, 'third uploading'],
  ],
  ['omits a failed upload that was stored', [{ photoId: 'second', error }], UNCHANGED_TILES],
])('%s', (_, uploads, expectedTiles) => {
  const tiles = buildPhotoTiles(PHOTOS, uploads);
  expect(tiles.map(({ id, state }) => `${id} ${state}`)).toEqual(expectedTiles);
});
