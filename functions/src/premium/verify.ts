import { createHash } from 'node:crypto';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { DAY_MS, localDateAt, type LocalDate } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import type { Receipt, Subscription } from '../../../libs/domain/premium/subscription';
import { fromStored } from '../../../libs/domain/stored';
import { refused, unreachable } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/context';
import { readData } from '../core/documents';
import type { Caller } from '../core/feature';
import { readMember } from '../core/members';
import type { PremiumAdapters } from './adapters';
import type { Standing } from './store';

export interface PremiumContext extends ServerContext, PremiumAdapters {
  /** Premium turns out to have run on past `from`, the date on which it was due to end. */
  onRenewed?(uid: string, from: LocalDate): Promise<void>;
}

/** Play forgets a purchase sixty days after it ends. Much sooner, "not found" is the store's own slip. */
const FORGOTTEN_AFTER_MS = 30 * DAY_MS;

interface Check {
  store: string;
  externalId: string;
  checkedAt: number;
}

const shown = ({ plan, status, currentPeriodEnd }: Subscription) => ({
  plan,
  status,
  currentPeriodEnd,
});

function expiredLongAgo(saved: Subscription, now: number): Standing | null {
  return now > saved.currentPeriodEnd + FORGOTTEN_AFTER_MS
    ? { ...shown(saved), status: 'expired', entitled: false, billingId: undefined, sandbox: false }
    : null;
}

/** Names the one account that a purchase serves. */
const claimRef = (db: Firestore, store: string, externalId: string) =>
  db.doc(`receipts/${createHash('sha256').update(`${store}:${externalId}`).digest('hex')}`);

async function readSubscription(db: Firestore, uid: string, transaction?: Transaction) {
  const data = await readData(db.doc(`subscriptions/${uid}`), transaction);
  return data ? fromStored<Subscription & Check>(data) : null;
}

async function belongsToAnother(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  member: Member,
  purchase: Standing & Check,
) {
  const { store, externalId, replaces, billingId } = purchase;
  const claims = await transaction.getAll(
    ...[externalId, ...(replaces ? [replaces] : [])].map(id => claimRef(db, store, id)),
  );
  if (claims.some(claim => claim.exists && claim.get('userId') !== uid)) {
    return true;
  }
  // A purchase made for an account that has since been deleted may move to its buyer's new one.
  return (
    !!billingId &&
    billingId !== member.billingId &&
    !(await transaction.get(db.collection('users').where('billingId', '==', billingId).limit(1)))
      .empty
  );
}

function record(db: Firestore, uid: string, purchase: Standing & Check) {
  return db.runTransaction(async transaction => {
    const { store, externalId, checkedAt, sandbox } = purchase;
    const [member, saved] = await Promise.all([
      readMember(db, uid, transaction),
      readSubscription(db, uid, transaction),
    ]);
    if (!member) {
      throw refused('noAccount');
    }
    if (await belongsToAnother(db, transaction, uid, member, purchase)) {
      throw refused('receiptInUse');
    }
    transaction.set(claimRef(db, store, externalId), { userId: uid });

    const premiumUntil = purchase.entitled
      ? purchase.currentPeriodEnd
      : Math.min(purchase.currentPeriodEnd, checkedAt, member.premiumUntil ?? checkedAt);
    if (saved) {
      // Neither a slower, older answer nor some other, shorter purchase may cut Premium short.
      const isSame = saved.externalId === externalId || saved.externalId === purchase.replaces;
      if (isSame ? saved.checkedAt > checkedAt : saved.currentPeriodEnd >= premiumUntil) {
        return { subscription: shown(saved), premiumUntil: member.premiumUntil };
      }
    }
    const subscription = { ...shown(purchase), currentPeriodEnd: premiumUntil };
    const end = Timestamp.fromMillis(premiumUntil);
    transaction.set(db.doc(`subscriptions/${uid}`), {
      ...subscription,
      userId: uid,
      store,
      externalId,
      sandbox,
      currentPeriodEnd: end,
      checkedAt: Timestamp.fromMillis(checkedAt),
    });
    if (premiumUntil !== member.premiumUntil) {
      transaction.update(db.doc(`users/${uid}`), { premiumUntil: end });
    }
    return { subscription, premiumUntil };
  });
}

/** Sets Premium to what the store says now. It never adds time, so a replay extends nothing. */
export async function verify(
  { db, now, stores, onRenewed }: PremiumContext,
  { uid, member }: Caller,
  receipt: Receipt | null,
) {
  const saved = await readSubscription(db, uid);
  const source = receipt ?? saved;
  if (!source) {
    return { subscription: null, premiumUntil: member.premiumUntil };
  }
  const store = stores.get(source.store);
  if (!store) {
    throw refused('storeNotConfigured');
  }
  const externalId = 'data' in source ? await store.identify(source.data) : source.externalId;
  const checkedAt = now();
  const forgotten = saved && !receipt ? expiredLongAgo(saved, checkedAt) : null;
  const standing = (await store.standingOf(externalId)) ?? forgotten;
  if (!standing) {
    throw receipt ? refused('invalidReceipt') : unreachable('storeUnreachable');
  }
  const outcome = await record(db, uid, {
    ...standing,
    store: source.store,
    externalId,
    checkedAt,
  });
  const wasRunning = saved?.externalId === externalId && saved.currentPeriodEnd > saved.checkedAt;
  if (wasRunning && standing.currentPeriodEnd > saved.currentPeriodEnd) {
    await onRenewed?.(uid, localDateAt(saved.currentPeriodEnd, member.timeZone));
  }
  await standing.acknowledge?.();
  return outcome;
}
