const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withLazyModules } = require('../../scripts/support/lazyModules');

module.exports = {
  ...withLazyModules(getDefaultConfig(__dirname)),
  watchFolders: [path.resolve(__dirname, '../..')],
};
