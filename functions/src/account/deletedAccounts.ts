import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as v from 'valibot';
import { accountIdsSchema } from '../../../libs/domain/account/deletion';
import { refused, unreachable } from '../../../libs/ports/errors';
import { callable } from '../core/callable';
import type { ServerContext } from '../core/feature';

const CALLS_A_MINUTE = 60;

/** Lets a phone clear the drafts of an account that is signed out there, and so has no token to ask with. */
export function deletedAccounts({ auth }: ServerContext) {
  const limiter = new RateLimiterMemory({ points: CALLS_A_MINUTE, duration: 60 });

  async function answer(uids: unknown, address = '') {
    await limiter.consume(address).catch(() => {
      throw unreachable('tooManyRequests');
    });
    if (!v.is(accountIdsSchema, uids)) {
      throw refused('invalidInput');
    }
    const { users } = await auth.getUsers(uids.map(uid => ({ uid })));
    return uids.filter(uid => !users.some(user => user.uid === uid));
  }

  return callable({ maxInstances: 2 }, ({ data, rawRequest }) => answer(data, rawRequest.ip));
}
