import type * as v from 'valibot';

/**
 * The callable functions. `api` serves nearly every endpoint, so that a rare one has no cold start
 * of its own. `upload` takes megabytes a call, which must not queue in front of the rest.
 * `billing` alone is given Apple's key.
 */
export const CALLABLES = ['api', 'upload', 'billing'] as const;

interface Limits {
  /** The function that serves it. */
  callable: (typeof CALLABLES)[number];
  /** The largest input, as UTF-8 JSON. */
  maxBytes: number;
  /** Calls a minute for one member, on one server instance. */
  perMinute: number;
  /** For a switch, whose last call must win: the app sends one at a time. */
  ordered?: true;
}

const DEFAULT_LIMITS: Limits = { callable: 'api', maxBytes: 2_000, perMinute: 60 };

/** One thing that the app can ask of the server, declared once for both sides. */
export interface Endpoint<Schema extends v.GenericSchema, Output> extends Limits {
  name: string;
  input: Schema;
  /** Carries the answer's type; never set. */
  output?: Output;
}

export interface ApiRequest {
  endpoint: string;
  /** The account that made the call. The server rejects it if another account is now signed in. */
  uid: string;
  input: unknown;
}

/** Curried so that the answer's type is given while the input's is inferred. */
export function endpoint<Output = void>() {
  return <Schema extends v.GenericSchema>(
    name: string,
    input: Schema,
    limits?: Partial<Limits>,
  ): Endpoint<Schema, Output> => ({ name, input, ...DEFAULT_LIMITS, ...limits });
}
