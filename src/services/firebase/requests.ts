import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import { failed, refused, ServiceError, unreachable } from '../../../libs/ports/errors';

const TIMEOUT_MS = 15_000;

const serverFailureSchema = v.object({
  failure: v.picklist(['refused', 'unreachable', 'failed']),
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

const NO_ANSWER =
  /(^|\/)(unavailable|deadline-exceeded|cancelled|unauthenticated|network-request-failed)$/;

// The Functions SDK calls a failed fetch `internal`, as it does a 500. Its message ends in the HTTP status.
const gotNoAnswer = ({ code, message }: FirebaseError) =>
  NO_ANSWER.test(code) || message.endsWith('[0]');

/** Only a known, final answer is a refusal. Anything else may pass later, so no work is dropped for it. */
export function toServiceError(error: unknown) {
  if (error instanceof ServiceError) {
    return error;
  }
  if (error instanceof FunctionsError && v.is(serverFailureSchema, error.details)) {
    return new ServiceError(error.details.failure, error.details.reason, error);
  }
  if (!(error instanceof FirebaseError)) {
    return failed('bug', error);
  }
  const reason = REFUSALS[error.code];
  if (reason) {
    return refused(reason, error);
  }
  return gotNoAnswer(error) ? unreachable('network', error) : failed(error.code, error);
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
  const oneAtATime = pLimit(1);
  return <Result>(start: () => Promise<Result>) => {
    let givenUp = false;
    const pending = oneAtATime(() => (givenUp ? Promise.reject(unreachable('timeout')) : start()));
    return request(pending).finally(() => (givenUp = true));
  };
}
