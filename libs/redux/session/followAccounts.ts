import type { Account } from '../../ports/auth';
import type { Services } from '../../ports/services';
import { removeKeys } from '../persistence';
import { CACHE_PREFIX, cachePrefix } from '../persistence/keys';
import { openSession, type Session } from './openSession';

export type SessionState = Session | 'opening' | 'signedOut';

/** Keeps one session open for whoever is signed in, and no cache for anyone else. */
export function followAccounts(
  services: Services,
  onChange: (state: SessionState) => void,
  onDeleted?: (account: Account) => void,
) {
  let latest: Account | null | undefined;
  let session: Session | null = null;
  let turn = Promise.resolve();

  async function switchTo(account: Account | null) {
    if (session && (await session.close()).deleted) {
      onDeleted?.(session.account);
    }
    if (!session && !account) {
      // A sign-in can end while the app is closed, which leaves no session to clear its reminders.
      services.reminders.replaceAll([]).catch(() => {});
    }
    const isOwn = (key: string) => account !== null && key.startsWith(cachePrefix(account.uid));
    // If storage fails now, the next launch clears these.
    await removeKeys(services.storage, key => key.startsWith(CACHE_PREFIX) && !isOwn(key)).catch(
      () => {},
    );
    session = account && (await openSession(services, account));
    if (account === latest) {
      onChange(session ?? 'signedOut');
    }
  }

  return services.auth.watch(account => {
    if (latest !== undefined && account?.uid === latest?.uid) {
      return;
    }
    latest = account;
    onChange('opening');
    turn = turn.then(() => switchTo(account));
  });
}
