import pLimit from 'p-limit';
import { MAX_ACCOUNTS_ASKED } from '../../domain/account/deletion';
import type { Account, Revocation } from '../../ports/auth';
import type { Services } from '../../ports/services';
import type { Feature } from '../core/feature';
import {
  CACHE_PREFIX,
  cachePrefix,
  keptAccounts,
  keptPrefix,
  removeKeys,
} from '../core/storage/keys';
import { openSession, type Session } from './openSession';

export type SessionState = Session | 'opening' | 'signedOut';

interface Listeners {
  onChange(state: SessionState): void;
  /** A sign-in has ended other than by signing out. If the app ends before this resolves, it is told again. */
  onRevoked?(revocation: Revocation): Promise<void>;
}

/** Keeps one session open for whoever is signed in, and no cache for anyone else. */
export function watchAccounts(
  features: Feature[],
  services: Services,
  { onChange, onRevoked }: Listeners,
) {
  const { storage } = services;
  const oneAtATime = pLimit(1);
  let latest: Account | null | undefined;
  let session: Session | null = null;

  const eraseFromPhone = (account: Pick<Account, 'uid'>) =>
    Promise.allSettled([
      ...features.map(feature => feature.afterDeletion?.({ services, account })),
      removeKeys(storage, key => key.startsWith(keptPrefix(account.uid))),
    ]);

  /** An account that is signed out here hears nothing of its own deletion, so the phone asks. */
  async function eraseDeletedOthers(account: Account | null) {
    const others = (await keptAccounts(storage)).filter(uid => uid !== account?.uid);
    if (others.length > 0) {
      const deleted = await services.findDeleted(others.slice(0, MAX_ACCOUNTS_ASKED));
      await Promise.all(deleted.map(uid => eraseFromPhone({ uid })));
    }
  }

  async function switchTo(account: Account | null, revocation?: Revocation) {
    if (session && (await session.close()).deleted) {
      revocation = { account: session.account, reason: 'deleted' };
    }
    // A sign-in can also end while the app is closed, which leaves no session to close.
    if (session || !account) {
      await Promise.allSettled(features.map(feature => feature.afterSignOut?.({ services })));
    }
    if (revocation?.reason === 'deleted') {
      await eraseFromPhone(revocation.account);
    }
    if (revocation) {
      await onRevoked?.(revocation);
    }
    const isOwn = (key: string) => account !== null && key.startsWith(cachePrefix(account.uid));
    // If storage fails now, the next launch clears these.
    await removeKeys(storage, key => key.startsWith(CACHE_PREFIX) && !isOwn(key)).catch(() => {});
    eraseDeletedOthers(account).catch(() => {});
    session = account && (await openSession(features, services, account));
    if (account === latest) {
      onChange(session ?? 'signedOut');
    }
  }

  return services.auth.watch(async (account, revocation) => {
    if (latest === undefined || account?.uid !== latest?.uid) {
      latest = account;
      onChange('opening');
      await oneAtATime(() => switchTo(account, revocation));
    }
  });
}
