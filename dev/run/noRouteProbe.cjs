// Expo's CLI finds its LAN address by probing a public one, and has no setting to stop it.
const lan = require('lan-network');

for (const name of ['lanNetwork', 'lanNetworkSync']) {
  const find = lan[name];
  lan[name] = () => find({ noProbe: true, noDhcp: true });
}
