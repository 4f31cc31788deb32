const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, SQLite and the chart's canvas are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
