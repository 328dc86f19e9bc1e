import type { Auth, User } from 'firebase/auth';
import app from '../../../app.json';
import { unreachable } from '../../../libs/ports/errors';
import { request } from './requests';

/**
 * Ends Daywick's standing with the member's Apple ID, and says whether that worked.
 * The SDK's own `revokeAccessToken` takes only the access token of a web sign-in, and a phone has a code.
 */
export async function revokeApple(
  identityApi: string,
  auth: Auth,
  user: User,
  authorizationCode: string | null,
) {
  const response = await request(
    fetch(`${identityApi}/v2/accounts:revokeToken?key=${auth.config.apiKey}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': app.expo.ios.bundleIdentifier,
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await user.getIdToken(),
      }),
    }).catch((cause: unknown) => Promise.reject(unreachable('network', cause))),
  );
  return response.ok;
}
