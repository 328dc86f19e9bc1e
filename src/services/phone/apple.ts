import { appleAuth } from '@invertase/react-native-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { AppleSignIn } from '../../../libs/ports/auth';
import { refused } from '../../../libs/ports/errors';

export const apple: AppleSignIn = {
  isSupported: appleAuth.isSupported,

  async requestIdentity() {
    // The library hashes the nonce before it gives it to Apple.
    const rawNonce = randomUUID();
    const { identityToken, authorizationCode } = await appleAuth
      .performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
        nonce: rawNonce,
      })
      .catch((error: { code?: string }) => {
        throw refused(error.code === appleAuth.Error.CANCELED ? 'canceled' : 'appleFailed', error);
      });
    if (!identityToken) {
      throw refused('appleFailed');
    }
    return { identityToken, rawNonce, authorizationCode };
  },
};
