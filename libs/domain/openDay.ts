import * as v from 'valibot';
import { endpoint } from './endpoint';

/** Called when the app opens or the date turns, once unsent holds have been sent. */
export const openDay = endpoint<{ serverTime: number }>()('openDay', v.object({}));
