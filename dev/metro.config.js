const { getDefaultConfig } = require('expo/metro-config');

const journal = require('../src/lib/db/migrations/meta/_journal.json');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push('wasm');
// Babel inlines the migrations' SQL, so Metro does not notice a regenerated file by itself.
config.cacheVersion = String(journal.entries.at(-1).when);

module.exports = config;
