export { GRADIENTS } from './colors.js';
export * from './ThemeContext.js';
export * from './tokens.js';
