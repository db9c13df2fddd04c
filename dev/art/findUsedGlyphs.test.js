import bundledGlyphs from '../../assets/icons/glyphs.json' with { type: 'json' };
import { findUsedGlyphs } from './findUsedGlyphs.js';

test('the icon font has every icon that the app names (`npm run icons` rebuilds it)', async () => {
  const usedNames = Object.keys(await findUsedGlyphs());

  expect(usedNames).toContain('search-outline');
  expect(usedNames.filter((name) => !(name in bundledGlyphs))).toEqual([]);
});
