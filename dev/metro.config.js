const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [productionConfig.projectRoot];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
