import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import type { PremiumDevice } from '../../../libs/ports/premium';
import { storeBilling, type StoreKit } from './storeBilling';

// Only the App Store sells, so that is where a member on Android manages a plan too.
const MANAGEMENT_PAGE =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://account.apple.com';

export const premiumDevice: PremiumDevice = {
  billing: {
    ...storeBilling(requireOptionalNativeModule<StoreKit>('AppStoreBilling')),
    openManagement: () => Linking.openURL(MANAGEMENT_PAGE),
  },
};
