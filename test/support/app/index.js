export { fixtures } from './fixtures.js';
export { renderApp } from './renderApp.js';
export { readStoredText } from './readStoredText.js';
