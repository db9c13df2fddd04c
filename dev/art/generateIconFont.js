import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { REPOSITORY_ROOT } from '../stack/paths.js';
import { findUsedGlyphs } from './findUsedGlyphs.js';

const fontUrl = import.meta.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const outputDirectory = path.join(REPOSITORY_ROOT, 'assets/icons');

const glyphs = await findUsedGlyphs();
const characters = String.fromCodePoint(...Object.values(glyphs));
const font = await subsetFont(await readFile(new URL(fontUrl)), characters, {
  targetFormat: 'sfnt',
});

await writeFile(path.join(outputDirectory, 'ionicons-subset.ttf'), font);
await writeFile(path.join(outputDirectory, 'glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
console.log(`Wrote ${Object.keys(glyphs).length} icons (${font.length} bytes) to assets/icons/.`);
