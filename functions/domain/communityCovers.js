export const COVER_GRADIENT_COUNT = 6;

// The illustrations that a member can choose for a proposed community.
export const PROPOSAL_COVER_ART_NAMES = [
  'teddy-bear',
  'balloon',
  'kite',
  'house-with-garden',
  'open-book',
  'rainbow',
  'hot-beverage',
  'cooking',
  'shortcake',
  'airplane',
  'snow-capped-mountain',
  'running-shoe',
  'soccer-ball',
  'guitar',
  'popcorn',
  'video-game',
  'artist-palette',
  'cat-face',
  'sparkling-heart',
  'speech-balloon',
  'four-leaf-clover',
  'cherry-blossom',
  'sun',
  'crescent-moon',
];
