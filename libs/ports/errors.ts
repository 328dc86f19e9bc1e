/**
 * `refused` is final: asking again would get the same answer.
 * `unreachable` means that no answer came, so unsent work stays queued.
 * `failed` is a server error or a bug. The work is kept, but the app is not offline.
 */
type Failure = 'refused' | 'unreachable' | 'failed';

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

export const failed = (reason: string, cause?: unknown) =>
  new ServiceError('failed', reason, cause);

export function isUnreachable(error: unknown) {
  return error instanceof ServiceError && error.failure === 'unreachable';
}

export function isRefusal(error: unknown): error is ServiceError {
  return error instanceof ServiceError && error.failure === 'refused';
}

export function reasonOf(error: unknown) {
  return error instanceof ServiceError ? error.reason : 'unknown';
}
