import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request, type PermissionStatus } from 'react-native-permissions';
import { MINUTE_MS } from '../../../libs/domain/localDate';
import type {
  LocationAccess,
  LocationObstacle,
  LocationService,
} from '../../../libs/ports/location';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

const ACCESS: Record<PermissionStatus, LocationAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'off',
};

const ROUGH_FIX = { enableHighAccuracy: false, maximumAge: 10 * MINUTE_MS, timeout: 15_000 };

// Left to itself, the library would ask Android for the precise position too.
Geolocation.setRNConfiguration({ skipPermissionRequests: true });

function obstacleFrom({ code, ...codes }: GeolocationError): LocationObstacle {
  if (code === codes.PERMISSION_DENIED) {
    return 'blocked';
  }
  // A rough position needs Android's network provider, which is off if either Location or Location
  // Accuracy is. The library does not say which. iOS reports its switch as a blocked permission.
  return code === codes.POSITION_UNAVAILABLE && Platform.OS === 'android' ? 'off' : 'noFix';
}

export const location: LocationService = {
  requestAccess: async () => ACCESS[await request(PERMISSION)],

  async readPosition() {
    const access = ACCESS[await check(PERMISSION)];
    if (access !== 'granted') {
      return access;
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        error => resolve(obstacleFrom(error)),
        ROUGH_FIX,
      ),
    );
  },

  openSettings: obstacle =>
    obstacle === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
