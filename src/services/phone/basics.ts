import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '../../../libs/ports/services';
import { usableZone } from './usableZone';

/** The adapters whose libraries also work in a browser. */
export const basics: Pick<Device, 'clock' | 'foreground' | 'storage' | 'newId'> = {
  clock: {
    now: () => Date.now(),
    // Hermes keeps the zone that it started in; the native calendar follows travel.
    timeZone: () => usableZone(getCalendars()[0].timeZone),
    uses24Hours: () => getCalendars()[0].uses24hourClock ?? false,
    firstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  },
  foreground: {
    watch(listener) {
      // A wake-up starts the app in the background.
      listener(AppState.currentState !== 'background');
      // iOS is briefly "inactive" under a system sheet, which is no reason to drop listeners.
      const subscription = AppState.addEventListener('change', state =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
  },
  storage: AsyncStorage,
  newId: randomUUID,
};
