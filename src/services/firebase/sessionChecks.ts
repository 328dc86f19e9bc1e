import type { Revocation } from '../../../libs/ports/auth';

type Reason = Revocation['reason'];

const REVOCATIONS: [RegExp, Reason][] = [
  [/USER_NOT_FOUND/, 'deleted'],
  [/USER_DISABLED/, 'suspended'],
  [/TOKEN_EXPIRED|INVALID_(ID|REFRESH)_TOKEN|CREDENTIAL_TOO_OLD/, 'expired'],
];

/**
 * The Auth SDK checks a saved sign-in with the server, and signs the member out on any error but a
 * network failure, a passing 503 included. It never says why, and has no hook for either. So those
 * requests are watched in `fetch`: a revocation is passed on, and any other error becomes a network failure.
 */
export function watchSessionChecks(urls: string[], onRevoked: (reason: Reason) => Promise<void>) {
  const plainFetch = globalThis.fetch;
  globalThis.fetch = async (...request: Parameters<typeof plainFetch>) => {
    const response = await plainFetch(...request);
    if (!response.ok && urls.some(url => String(request[0]).startsWith(url))) {
      const body = await response.text();
      const [, reason] = REVOCATIONS.find(([code]) => code.test(body)) ?? [];
      if (!reason) {
        throw new TypeError(`Auth answered ${response.status}`);
      }
      await onRevoked(reason);
      return new Response(body, { status: response.status });
    }
    return response;
  };
}
