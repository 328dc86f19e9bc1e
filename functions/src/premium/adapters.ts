import { GoogleAuth } from 'google-auth-library';
import { appStore } from './appStore';
import { play } from './play';
import type { Store } from './store';

export interface PremiumAdapters {
  /** The stores whose receipts are accepted, by the name that a receipt gives. */
  stores: Map<string, Store>;
  /** The secrets that the stores need in the environment. */
  storeSecrets: string[];
}

const APPLE_ROOT_CA_G3 =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

/** The stores that are configured. Only a function that is bound to Apple's key has the App Store. */
export function premiumAdapters(env = process.env): PremiumAdapters {
  const stores = new Map<string, Store>();
  const {
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: privateKey,
    PLAY_PACKAGE_NAME: packageName,
  } = env;
  if (bundleId && issuerId && keyId && privateKey) {
    const apiUrls = ['https://api.storekit.apple.com', 'https://api.storekit-sandbox.apple.com'];
    stores.set(
      'appStore',
      appStore({
        bundleId,
        issuerId,
        keyId,
        privateKey,
        apiUrls,
        rootFingerprint: APPLE_ROOT_CA_G3,
      }),
    );
  }
  if (packageName) {
    const google = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
    const accessToken = async () => String(await google.getAccessToken());
    stores.set(
      'play',
      play({ packageName, accessToken, apiUrl: 'https://androidpublisher.googleapis.com' }),
    );
  }
  return { stores, storeSecrets: ['APP_STORE_PRIVATE_KEY'] };
}
