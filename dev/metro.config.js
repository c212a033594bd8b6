const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

// A web bundle inlines the app config, which is not part of the transform cache's key.
config.cacheVersion = JSON.stringify(require("./app.config"));
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("wasm");
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
