const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
// The dev server writes photos there, and each one would trigger a refresh.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.data[\\/]/].flat();
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
