import { Linking, Platform } from 'react-native';
import { refused } from '../../../libs/ports/errors';
import type { PremiumDevice } from '../../../libs/ports/premium';

const MANAGEMENT_PAGE =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const unavailable = () => Promise.reject(refused('purchasesUnavailable'));

/** There is no native bridge to the stores, so nothing can be bought. docs/premium.md says what one must do. */
export const premiumDevice: PremiumDevice = {
  billing: {
    getPlans: unavailable,
    purchase: unavailable,
    restore: unavailable,
    finish: unavailable,
    status: async () => ({ unfinished: [] }),
    openManagement: () => Linking.openURL(MANAGEMENT_PAGE),
  },
};
