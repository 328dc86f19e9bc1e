import { HttpsError } from 'firebase-functions/v2/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as v from 'valibot';
import { refused, ServiceError, unreachable } from '../../../libs/ports/errors';
import type { ServerContext } from './context';
import type { Handler } from './feature';
import { readMember } from './members';

const requestSchema = v.object({ endpoint: v.string(), uid: v.string(), input: v.unknown() });

interface SignedIn {
  uid: string;
  token: { auth_time: number };
}

/** The checks that every call passes, cheapest first: who, how much, how often, what. */
export function createApi({ db }: ServerContext, handlers: Handler[]) {
  const routes = new Map(
    handlers.map(handler => [
      handler.endpoint.name,
      {
        ...handler,
        limiter: new RateLimiterMemory({ points: handler.endpoint.perMinute, duration: 60 }),
      },
    ]),
  );

  return async (request: unknown, auth: SignedIn | undefined) => {
    if (!v.is(requestSchema, request)) {
      throw refused('invalidInput');
    }
    if (auth?.uid !== request.uid) {
      throw unreachable('signedOut');
    }
    const route = routes.get(request.endpoint);
    if (!route) {
      // An app can be released ahead of its server; its work should wait, not be thrown away.
      throw unreachable('unknownEndpoint');
    }
    if (Buffer.byteLength(JSON.stringify(request.input ?? null)) > route.endpoint.maxBytes) {
      throw refused('tooLarge');
    }
    await route.limiter.consume(auth.uid).catch(() => {
      throw unreachable('tooManyRequests');
    });
    const input = v.safeParse(route.endpoint.input, request.input);
    if (!input.success) {
      throw refused('invalidInput');
    }
    // An ID token outlives a deleted account by up to an hour.
    const member = await readMember(db, auth.uid);
    if (!member) {
      throw refused('noAccount');
    }
    return route.run(input.output, {
      uid: auth.uid,
      member,
      signedInAt: auth.token.auth_time * 1000,
    });
  };
}

/** Carries a ServiceError to the app. Anything else stays an opaque, logged `internal`. */
export function rethrowForClient(error: unknown): never {
  if (error instanceof ServiceError) {
    const { failure, reason, message } = error;
    throw new HttpsError(failure === 'refused' ? 'failed-precondition' : 'unavailable', message, {
      failure,
      reason,
    });
  }
  throw error;
}
