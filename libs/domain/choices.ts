import * as v from 'valibot';

/**
 * When each setting in a document was last chosen, in epoch milliseconds by the setting's path.
 * It lets the later choice win, whichever phone reaches the server last.
 */
export const chosenAtSchema = v.optional(v.record(v.string(), v.fallback(v.number(), 0)), {});
