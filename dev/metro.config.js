const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.dirname(__dirname));

module.exports = config;
