import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import allGlyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json' with { type: 'json' };
import { REPOSITORY_ROOT } from '../stack/paths.js';

const SOURCE_DIRECTORY = path.join(REPOSITORY_ROOT, 'src');
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z-]+(?=['"])/g;

async function readAppSource() {
  const filePaths = (await readdir(SOURCE_DIRECTORY, { recursive: true }))
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => path.join(SOURCE_DIRECTORY, fileName));
  return (await Promise.all(filePaths.map((filePath) => readFile(filePath, 'utf8')))).join('\n');
}

/**
 * Returns the code point of each Ionicons name that is a string literal in src/, and of its
 * `-outline` variant, which some components derive from the name.
 */
export async function findUsedGlyphs() {
  const literals = (await readAppSource()).match(STRING_LITERAL_PATTERN);
  const names = new Set(literals.flatMap((literal) => [literal, `${literal}-outline`]));
  return Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => names.has(name)));
}
