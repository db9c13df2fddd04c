import productionConfig from '../app.config.js';

// This root only serves JavaScript; the native settings apply to builds of the repository root.
const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } =
  productionConfig;

export default { name, slug, scheme, version, platforms, orientation, userInterfaceStyle };
