import { Platform } from 'react-native';
import { PERMISSIONS, request, type PermissionStatus } from 'react-native-permissions';
import type { LocationAccess, LocationService } from '../../../libs/ports/location';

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

export const location: LocationService = {
  requestAccess: async () => ACCESS[await request(PERMISSION)],
};
