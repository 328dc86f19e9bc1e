import { onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/v2/https';
import { rethrowForClient } from './api';

const MAX_DEPTH = 32;

function isDeeperThan(depth: number, value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (depth === 0 || Object.values(value).some(inner => isDeeperThan(depth - 1, inner)))
  );
}

/** A callable function whose errors reach the app with their kind and reason. */
export function callable(
  options: CallableOptions,
  answer: (request: CallableRequest<unknown>) => Promise<unknown>,
) {
  return new Proxy(
    onCall<unknown>(options, request => answer(request).catch(rethrowForClient)),
    {
      apply(serve, _this, [request, response]) {
        // Firebase's decoder would overflow the stack before `answer` could refuse it.
        if (isDeeperThan(MAX_DEPTH, request.body)) {
          request.body = { data: null };
        }
        return serve(request, response);
      },
    },
  );
}
