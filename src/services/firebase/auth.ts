import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyBeforeUpdateEmail,
  type Auth,
  type User,
} from 'firebase/auth';
import type { SignInDetails } from '../../../libs/domain/account/signIn';
import type { Credentials } from '../../../libs/domain/credentials';
import type { Account, AuthService } from '../../../libs/ports/auth';
import { isRefusal, reasonOf, unreachable } from '../../../libs/ports/errors';
import type { Device } from '../../../libs/ports/services';
import { lastAccountOn } from './lastAccount';
import { request } from './requests';
import { revokeApple } from './revokeApple';
import { watchSessionChecks } from './sessionChecks';

const APPLE = 'apple.com';

function detailsOf({ email, emailVerified, providerData }: User): SignInDetails {
  const has = (provider: string) => providerData.some(({ providerId }) => providerId === provider);
  return {
    email,
    emailVerified,
    hasPassword: has(EmailAuthProvider.PROVIDER_ID),
    hasApple: has(APPLE),
  };
}

function accountOf(user: User): Account {
  const { email, hasPassword } = detailsOf(user);
  return { uid: user.uid, email, provider: hasPassword ? 'password' : 'apple' };
}

export function firebaseAuth(
  { auth, identityApi, tokenApi }: { auth: Auth; identityApi: string; tokenApi: string },
  { storage, apple }: Pick<Device, 'storage' | 'apple'>,
): AuthService {
  const lastAccount = lastAccountOn(storage);
  watchSessionChecks([`${identityApi}/v1/accounts:lookup`, tokenApi], async revoked => {
    const account = await lastAccount.read();
    await lastAccount.write(account && { ...account, revoked });
  });

  /** The latest attempt to sign in: its email, or none for Apple. */
  let intent: { email?: string; isNew?: boolean } | null = null;

  function isWanted(user: User) {
    if (auth.currentUser) {
      return user.uid === auth.currentUser.uid;
    }
    return intent?.email
      ? user.email === intent.email.toLowerCase()
      : !!intent && detailsOf(user).hasApple;
  }

  // A sign-in that timed out can still land, after the member has moved on.
  beforeAuthStateChanged(auth, user => {
    if (user && !isWanted(user)) {
      throw unreachable('superseded');
    }
  });

  async function signIn({ email, password }: Credentials) {
    intent = { email };
    await request(signInWithEmailAndPassword(auth, email, password));
  }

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

  const sendVerification = async () => request(sendEmailVerification(currentUser()));

  async function confirmApple() {
    const { credential, authorizationCode } = await askApple();
    const { user } = await request(reauthenticateWithCredential(currentUser(), credential));
    return { user, authorizationCode };
  }

  return {
    // Firebase asks its server about a saved user before it reports them, so our own note of the account speaks first.
    watch(listener) {
      const noted = lastAccount.read().then(account => {
        if (account && !account.revoked) {
          listener(account);
        }
      });
      return onAuthStateChanged(auth, async user => {
        await noted;
        const last = await lastAccount.read();
        if (user) {
          lastAccount.write(accountOf(user));
          await listener({ ...accountOf(user), isNew: intent?.isNew });
        } else {
          await listener(
            null,
            last ? { account: last, reason: last.revoked ?? 'expired' } : undefined,
          );
          if (last === (await lastAccount.read())) {
            await lastAccount.write(null);
          }
        }
      });
    },

    async recheck() {
      await request(auth.authStateReady());
      // A revoked sign-in fails the reload, which is no fault of ours to report.
      await request(currentUser().reload()).finally(currentUser);
      return detailsOf(currentUser());
    },

    async serverTime() {
      const { issuedAtTime } = await request(currentUser().getIdTokenResult(true));
      return Date.parse(issuedAtTime);
    },

    setLanguage(locale) {
      auth.languageCode = locale;
    },

    signIn,

    async signUp({ email, password }) {
      intent = { email, isNew: true };
      try {
        await request(createUserWithEmailAndPassword(auth, email, password));
      } catch (error) {
        if (reasonOf(error) !== 'emailInUse') {
          throw error;
        }
        // An earlier try whose answer was lost may have made this very account.
        await signIn({ email, password }).catch((failure: unknown) => {
          throw isRefusal(failure) ? error : failure;
        });
      }
      if (!currentUser().emailVerified) {
        // Until the address is confirmed, the app shows it and offers the link again.
        sendVerification().catch(() => {});
      }
    },

    async signInWithApple() {
      const { credential } = await askApple();
      intent = {};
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

    sendVerification,

    changeEmail: async email => request(verifyBeforeUpdateEmail(currentUser(), email)),

    setPassword: async password => request(updatePassword(currentUser(), password)),

    async confirmApple() {
      await confirmApple();
    },

    async confirmAndRevokeApple() {
      const { user, authorizationCode } = await confirmApple();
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
      intent = null;
      // First, so that a kill in between cannot reopen the account for a moment.
      await lastAccount.write(null);
      await signOut(auth);
    },
  };
}
