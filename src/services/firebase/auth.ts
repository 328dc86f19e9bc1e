import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Account, AuthService } from '../../../libs/ports/auth';
import { reasonOf, unreachable } from '../../../libs/ports/errors';
import type { Device } from '../../../libs/ports/services';
import { request } from './requests';
import { revokeApple } from './revokeApple';

const APPLE = 'apple.com';
const LAST_ACCOUNT_KEY = 'device:account';

function accountOf({ uid, email, providerData }: User): Account {
  return {
    uid,
    email,
    provider: providerData.some(({ providerId }) => providerId === APPLE) ? 'apple' : 'password',
  };
}

export function firebaseAuth(
  { auth, identityApi }: { auth: Auth; identityApi: string },
  { storage, apple }: Pick<Device, 'storage' | 'apple'>,
): AuthService {
  async function askApple() {
    const { identityToken, rawNonce, authorizationCode } = await apple.requestIdentity();
    return {
      authorizationCode,
      credential: new OAuthProvider(APPLE).credential({ idToken: identityToken, rawNonce }),
    };
  }

  function currentUser() {
    if (!auth.currentUser) {
      throw unreachable();
    }
    return auth.currentUser;
  }

  return {
    // Firebase asks its server about a saved user before it reports them, so our own note of the account speaks first.
    watch(listener) {
      let outdated = false;
      storage
        .getItem(LAST_ACCOUNT_KEY)
        .then(saved => saved && !outdated && listener(JSON.parse(saved) as Account))
        .catch(() => {});
      const unsubscribe = onAuthStateChanged(auth, user => {
        outdated = true;
        const account = user && accountOf(user);
        const noted = account
          ? storage.setItem(LAST_ACCOUNT_KEY, JSON.stringify(account))
          : storage.removeItem(LAST_ACCOUNT_KEY);
        noted.catch(() => {});
        listener(account);
      });
      return () => {
        outdated = true;
        unsubscribe();
      };
    },

    async signUp({ email, password }) {
      await request(createUserWithEmailAndPassword(auth, email, password));
    },

    async signIn({ email, password }) {
      await request(signInWithEmailAndPassword(auth, email, password));
    },

    async signInWithApple() {
      const { credential } = await askApple();
      await request(signInWithCredential(auth, credential));
    },

    async confirmPassword(password) {
      const user = currentUser();
      await request(
        reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? '', password),
        ),
      );
    },

    async confirmAndRevokeApple() {
      const { credential, authorizationCode } = await askApple();
      const { user } = await request(reauthenticateWithCredential(currentUser(), credential));
      return { revoked: await revokeApple(identityApi, auth, user, authorizationCode) };
    },

    async sendPasswordReset(email) {
      try {
        await request(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // Whether an address has an account is itself private.
        if (reasonOf(error) !== 'wrongCredentials') {
          throw error;
        }
      }
    },

    async signOut() {
      // First, so that a kill in between cannot reopen the account for a moment.
      await storage.removeItem(LAST_ACCOUNT_KEY).catch(() => {});
      await signOut(auth);
    },
  };
}
