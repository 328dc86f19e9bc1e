import * as z from 'zod/mini';
import { endpoint } from '../endpoint';

/** Refused with `signInAgain` unless the member proved who they are in the last five minutes. */
export const deleteAccount = endpoint()('deleteAccount', z.object({}), { perMinute: 5 });
