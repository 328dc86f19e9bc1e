import type { Cloud } from '../libs/ports/services';
import { network } from './standIns/world';

/** Makes the Network control really cut the app off, though the emulators stay within reach. */
export function withAirplaneMode(cloud: Cloud): Cloud {
  const isOnline = () => network.get() === 'online';
  const realFetch = globalThis.fetch;
  globalThis.fetch = (...request: Parameters<typeof realFetch>) =>
    isOnline() || /^(blob|data|file):/.test(String(request[0]))
      ? realFetch(...request)
      : Promise.reject(new TypeError('Network request failed'));
  return { ...cloud, setNetworkEnabled: enabled => cloud.setNetworkEnabled(enabled && isOnline()) };
}
