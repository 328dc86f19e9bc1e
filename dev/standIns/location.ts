import type { LocationService } from '../../libs/ports/location';
import { control } from '../controls';

const answer = control('locationAnswer', 'Location prompt', [
  'granted',
  'denied',
  'blocked',
  'off',
]);

export const location: LocationService = {
  requestAccess: async () => answer.get(),
};
