const { createMetroConfig } = require("../scripts/create-metro-config");

const config = createMetroConfig(__dirname);
// In the browser preview, expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
