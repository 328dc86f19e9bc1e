import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { idSchema } from '../text';

/** Refused with `signInAgain` unless the member proved who they are in the last five minutes. */
export const deleteAccount = endpoint()('deleteAccount', v.object({}), { perMinute: 5 });

/** The callable that says which of some accounts no longer exist. It needs no sign-in. */
export const DELETED_ACCOUNTS_FUNCTION = 'deletedAccounts';

export const MAX_ACCOUNTS_ASKED = 20;

export const accountIdsSchema = v.pipe(
  v.array(v.pipe(idSchema, v.maxLength(128))),
  v.maxLength(MAX_ACCOUNTS_ASKED),
);
