// Fast Refresh calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['../src', '../node_modules'].map(directory =>
  path.resolve(__dirname, directory),
);
config.resolver.assetExts.push('woff2');

module.exports = config;
