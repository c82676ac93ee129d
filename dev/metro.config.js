const os = require("node:os");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
// The default leaves one core idle, which is half of a small machine.
config.maxWorkers = os.availableParallelism();
// expo-sqlite's web build loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
