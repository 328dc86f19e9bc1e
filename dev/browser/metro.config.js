const path = require('node:path');
const { metroConfigFor } = require('../../scripts/support/metroConfig');

module.exports = {
  ...metroConfigFor(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
