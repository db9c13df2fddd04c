const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.resolverMainFields = productionConfig.resolver.resolverMainFields;

module.exports = { ...config, watchFolders: [path.resolve(__dirname, '..')] };
