import type { LocationService } from '../../libs/ports/location';
import { control, record } from '../controls';

const answer = control('locationAnswer', 'Location prompt', [
  'granted',
  'denied',
  'blocked',
  'off',
]);
const access = control('locationAccess', 'Location access now', [
  'denied',
  'granted',
  'blocked',
  'off',
]);
const position = control<string>(
  'position',
  'Position (latitude, longitude)',
  ['51.5, -0.13', '-36.8485, 174.7633', '69.6489, 18.9551', 'no fix'],
  true,
);

export const location: LocationService = {
  async requestAccess() {
    if (access.get() === 'denied') {
      access.set(answer.get());
    }
    return access.get();
  },
  async readPosition() {
    const current = access.get();
    if (current !== 'granted') {
      return current;
    }
    const [lat = NaN, lon = NaN] = position.get().split(',').map(Number);
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : 'noFix';
  },
  openSettings: async obstacle => record('locationSettings', obstacle),
};
