import devConfig from '../app.config.js';

export default { ...devConfig, platforms: ['web'] };
