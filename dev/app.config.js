const { createAppConfig } = require('../config/createAppConfig');

const config = createAppConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  setupUrl: process.env.EXPO_PUBLIC_SETUP_URL ?? 'http://localhost:3100',
  assetDirectory: '../src/assets',
});

module.exports = { ...config, platforms: ['ios', 'android', 'web'] };
