import * as v from 'valibot';
import { endpoint } from '../endpoint';

/** Refused with `signInAgain` unless the member proved who they are in the last five minutes. */
export const deleteAccount = endpoint()('deleteAccount', v.object({}), { perMinute: 5 });
