const { metroConfigFor } = require('./scripts/support/metroConfig');

const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = {
  ...metroConfigFor(__dirname),
  // Settings are written into the cached code, so one build must not reuse another's.
  cacheVersion: JSON.stringify(settings.sort()),
};
