import type { AppleSignIn } from '../../libs/ports/auth';
import { refused } from '../../libs/ports/errors';
import { basics } from '../../src/services/phone/basics';
import { control } from '../controls';

const answer = control('apple', 'Sign in with Apple', ['succeeds', 'cancels', 'fails']);
const appleId = control<string>('appleId', 'Apple Account', ['apple.tester'], true);

export const apple: AppleSignIn = {
  isSupported: true,
  async requestIdentity() {
    if (answer.get() !== 'succeeds') {
      throw refused(answer.get() === 'cancels' ? 'canceled' : 'appleFailed');
    }
    // The Auth emulator takes a token's claims as plain JSON.
    const claims = {
      sub: appleId.get(),
      email: `${appleId.get()}@example.test`,
      email_verified: true,
    };
    return {
      identityToken: JSON.stringify(claims),
      rawNonce: basics.newId(),
      authorizationCode: 'stand-in-code',
    };
  },
};
