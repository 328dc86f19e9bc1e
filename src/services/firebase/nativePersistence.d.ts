import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase's React Native build has this export; its published types do not.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
