import * as v from 'valibot';
import { endpoint } from './endpoint';

/**
 * The server's clock, in epoch milliseconds. The app measures its own clock against it, and uses
 * it to tell whether the server is answering. It works before onboarding.
 */
export const getServerTime = endpoint<number>()('getServerTime', v.object({}), { perMinute: 120 });
