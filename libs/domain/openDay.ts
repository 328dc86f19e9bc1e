import * as v from 'valibot';
import { endpoint } from './endpoint';

/**
 * Called when the app opens or the date turns, once unsent holds have been sent. It adds to the
 * streak any log that is missing from it, and gives a grace day if one is due.
 */
export const openDay = endpoint()(
  'openDay',
  v.object({
    /** As the phone's copy of the history counts them. */
    prayedDays: v.optional(v.number()),
  }),
);
