/**
 * `refused` is final: asking again would get the same answer.
 * `unreachable` covers everything that may pass later, so unsent work stays queued.
 */
type Failure = 'refused' | 'unreachable';

export class ServiceError extends Error {
  readonly failure: Failure;
  /** A short code that a screen can turn into words, such as `wrongPassword`. */
  readonly reason: string;

  constructor(failure: Failure, reason: string, cause?: unknown) {
    super(`${failure}: ${reason}`, { cause });
    this.name = 'ServiceError';
    this.failure = failure;
    this.reason = reason;
  }
}

export const refused = (reason: string, cause?: unknown) =>
  new ServiceError('refused', reason, cause);

export const unreachable = (reason = 'network', cause?: unknown) =>
  new ServiceError('unreachable', reason, cause);

export function isRefusal(error: unknown): error is ServiceError {
  return error instanceof ServiceError && error.failure === 'refused';
}

export function reasonOf(error: unknown) {
  return error instanceof ServiceError ? error.reason : 'unknown';
}
