export { fixtures } from './fixtures.js';
export { renderApp } from './renderApp.js';
