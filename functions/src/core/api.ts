import { error as logError } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as v from 'valibot';
import { toWellFormed } from '../../../libs/domain/text';
import { failed, refused, ServiceError, unreachable } from '../../../libs/ports/errors';
import type { Handler, ServerContext } from './feature';
import { readMember } from './members';

const requestSchema = v.object({ endpoint: v.string(), uid: v.string(), input: v.unknown() });

interface SignedIn {
  uid: string;
  token: { auth_time: number };
}

const parseWellFormed = (json: string): unknown =>
  JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' ? toWellFormed(value) : value,
  );

/** Routes a call to its handler after checking, cheapest first, its caller, size, rate and input. */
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
      throw failed('unknownEndpoint');
    }
    const json = JSON.stringify(request.input ?? null);
    if (Buffer.byteLength(json) > route.endpoint.maxBytes) {
      throw refused('tooLarge');
    }
    await route.limiter.consume(auth.uid).catch(() => {
      throw unreachable('tooManyRequests');
    });
    const input = v.safeParse(route.endpoint.input, parseWellFormed(json));
    if (!input.success) {
      throw refused('invalidInput');
    }
    if (!route.needsMember) {
      return route.run(input.output);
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

const STATUS_CODES = {
  refused: 'failed-precondition',
  unreachable: 'unavailable',
  failed: 'internal',
} as const;

/** Sends a ServiceError's kind and reason to the app. Any other error is logged, and its text stays here. */
export function rethrowForClient(error: unknown): never {
  const isExpected = error instanceof ServiceError;
  if (!isExpected) {
    logError('An endpoint failed', error);
  }
  const { failure, reason, message } = isExpected ? error : failed('serverError');
  throw new HttpsError(STATUS_CODES[failure], message, { failure, reason });
}
