import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import { refused, ServiceError, unreachable } from '../../../libs/ports/errors';

const TIMEOUT_MS = 15_000;

const serverFailureSchema = v.object({
  failure: v.picklist(['refused', 'unreachable']),
  reason: v.string(),
});

const REFUSALS: Record<string, string> = {
  'permission-denied': 'denied',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-mismatch': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyRequests',
};

/** Only a known, final answer is a refusal. Anything else may pass later, so no work is dropped for it. */
export function toServiceError(error: unknown) {
  if (error instanceof ServiceError) {
    return error;
  }
  if (error instanceof FunctionsError && v.is(serverFailureSchema, error.details)) {
    return new ServiceError(error.details.failure, error.details.reason, error);
  }
  const reason = error instanceof FirebaseError && REFUSALS[error.code];
  return reason ? refused(reason, error) : unreachable('network', error);
}

/** Bounds a Firebase request, which offline would stay pending, and fails only with a ServiceError. */
export function request<Result>(pending: Promise<Result>, milliseconds = TIMEOUT_MS) {
  return pTimeout(pending, { milliseconds, message: unreachable('timeout') }).catch(
    (error: unknown) => {
      throw toServiceError(error);
    },
  );
}

/** Like `request`, but one at a time. One that was given up on may yet land, and must not land last. */
export function orderedRequests() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(start: () => Promise<Result>) => {
    let givenUp = false;
    const takeTurn = () => (givenUp ? Promise.reject(unreachable('timeout')) : start());
    const pending = last.then(takeTurn, takeTurn);
    last = pending;
    return request(pending).finally(() => (givenUp = true));
  };
}
