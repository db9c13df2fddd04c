import { register } from 'node:module';

register('./jsonImportHooks.js', import.meta.url);
