import type { SignInDetails } from '../domain/account/signIn';
import type { Credentials } from '../domain/credentials';
import type { Stop } from './listening';

export interface Account {
  uid: string;
  email: string | null;
  /** `password` if it has one, since that works on any phone. */
  provider: 'password' | 'apple';
  /** Created a moment ago, so it has no data to wait for. */
  isNew?: boolean;
}

/** A sign-in that the server ended. A changed password is the usual cause of `expired`. */
export interface Revocation {
  account: Account;
  reason: 'deleted' | 'suspended' | 'expired';
}

export interface AuthService {
  /**
   * Answers from the phone first, so that a returning member never waits for the network.
   * A revocation is repeated at each launch until the listener's promise has resolved.
   */
  watch(listener: (account: Account | null, revocation?: Revocation) => Promise<void>): Stop;
  /** Asks the server whether the sign-in still stands. `watch` hears if it does not. */
  recheck(): Promise<SignInDetails>;
  /** The time on a freshly issued token, to the second. */
  serverTime(): Promise<number>;
  /** The language of the emails that it sends, as a BCP 47 tag. */
  setLanguage(locale: string): void;
  /** Also sends the link that confirms the address, without waiting for it. */
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signInWithApple(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  sendVerification(): Promise<void>;
  /** Sends a link to the new address. Nothing changes until it is opened. */
  changeEmail(email: string): Promise<void>;
  /** Also gives a first password to an account that has only Apple. */
  setPassword(password: string): Promise<void>;
  /** Each of these counts as a fresh sign-in, which changing or deleting the account needs. */
  confirmPassword(password: string): Promise<void>;
  confirmApple(): Promise<void>;
  confirmAndRevokeApple(): Promise<{ revoked: boolean }>;
  signOut(): Promise<void>;
}

export interface AppleIdentity {
  identityToken: string;
  /** The nonce before hashing; the token holds its SHA-256. */
  rawNonce: string;
  authorizationCode: string | null;
}

export interface AppleSignIn {
  isSupported: boolean;
  /** Refuses with `canceled` when the member closes Apple's sheet. */
  requestIdentity(): Promise<AppleIdentity>;
}
