import { createHash } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { localDateAt } from '../../../libs/domain/localDate';
import { users, withGrant, type Member } from '../../../libs/domain/member';
import {
  premiumEndOf,
  type Receipt,
  type Subscription,
} from '../../../libs/domain/premium/subscription';
import { refused, unreachable } from '../../../libs/ports/errors';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { Feature, ServerContext } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import type { PremiumAdapters } from './adapters';
import type { Purchase } from './store';
import {
  FORGOTTEN_AFTER_MS,
  nextCheckOf,
  receipts,
  subscriptions,
  type SavedSubscription,
} from './subscriptions';

export type PremiumContext = ServerContext & PremiumAdapters;

interface Check {
  store: string;
  externalId: string;
  checkedAt: number;
}

const toSubscription = ({ plan, status, currentPeriodEnd }: Subscription) => ({
  plan,
  status,
  currentPeriodEnd,
});

function expiredLongAgo(saved: Subscription, now: number): Purchase | null {
  return now > saved.currentPeriodEnd + FORGOTTEN_AFTER_MS
    ? {
        ...toSubscription(saved),
        status: 'expired',
        entitled: false,
        billingId: undefined,
        sandbox: false,
      }
    : null;
}

const receiptRef = (db: Firestore, store: string, externalId: string) =>
  docOf(db, receipts, createHash('sha256').update(`${store}:${externalId}`).digest('hex'));

async function belongsToAnother(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  member: Member,
  purchase: Purchase & Check,
) {
  const { store, externalId, replaces, billingId } = purchase;
  const owners = await transaction.getAll(
    ...[externalId, ...(replaces ? [replaces] : [])].map(id => receiptRef(db, store, id)),
  );
  if (owners.some(owner => owner.exists && owner.data()?.userId !== uid)) {
    return true;
  }
  if (!billingId || billingId === member.billingId) {
    return false;
  }
  // A purchase made for an account that has since been deleted may move to its buyer's new one.
  const buyer = collectionOf(db, users).where('billingId', '==', billingId).limit(1);
  return !(await transaction.get(buyer)).empty;
}

const scheduled = (saved: Omit<SavedSubscription, 'recheckAt'>) => ({
  ...saved,
  recheckAt: nextCheckOf(saved),
});

/** When a running subscription was renewed, if this answer is the first news of it. */
function renewalIn(saved: SavedSubscription | null, purchase: Purchase & Check) {
  const wasRunning =
    saved?.externalId === purchase.externalId && premiumEndOf(saved) > saved.checkedAt;
  return wasRunning && purchase.currentPeriodEnd > saved.currentPeriodEnd
    ? saved.currentPeriodEnd
    : null;
}

function savePurchase(db: Firestore, uid: string, purchase: Purchase & Check) {
  return db.runTransaction(async transaction => {
    const { store, externalId, checkedAt, sandbox } = purchase;
    const [member, saved] = await Promise.all([
      readMember(db, uid, transaction),
      readDoc(docOf(db, subscriptions, uid), transaction),
    ]);
    if (!member) {
      throw refused('noAccount');
    }
    if (await belongsToAnother(db, transaction, uid, member, purchase)) {
      throw refused('receiptInUse');
    }
    transaction.set(receiptRef(db, store, externalId), { userId: uid });

    const paidUntil = purchase.entitled
      ? purchase.currentPeriodEnd
      : Math.min(purchase.currentPeriodEnd, checkedAt, member.premiumUntil ?? checkedAt);
    if (saved) {
      // Neither a slower, older answer nor some other, shorter purchase may cut Premium short.
      const isSame = saved.externalId === externalId || saved.externalId === purchase.replaces;
      if (isSame ? saved.checkedAt > checkedAt : saved.currentPeriodEnd >= paidUntil) {
        return { saved, member };
      }
    }
    const next = scheduled({
      ...toSubscription(purchase),
      currentPeriodEnd: paidUntil,
      userId: uid,
      store,
      externalId,
      sandbox,
      checkedAt,
      unannouncedRenewal: saved?.unannouncedRenewal ?? renewalIn(saved, purchase),
    });
    transaction.set(docOf(db, subscriptions, uid), next);
    const premiumUntil = withGrant(member, premiumEndOf(next));
    if (premiumUntil !== member.premiumUntil) {
      updateMember(db, transaction, uid, { premiumUntil });
    }
    return { saved: next, member: { ...member, premiumUntil } };
  });
}

/** A renewal is marked in the commit that records it, so the next check repeats this if it is cut off. */
async function announceRenewal(
  db: Firestore,
  features: Feature[],
  { userId, unannouncedRenewal }: SavedSubscription,
  timeZone: string,
) {
  if (unannouncedRenewal === null) {
    return;
  }
  const from = localDateAt(unannouncedRenewal, timeZone);
  await Promise.all(features.map(feature => feature.onPremiumRenewed?.(userId, from)));
  await db.runTransaction(async transaction => {
    const ref = docOf(db, subscriptions, userId);
    const latest = await readDoc(ref, transaction);
    if (latest?.unannouncedRenewal === unannouncedRenewal) {
      transaction.set(ref, scheduled({ ...latest, unannouncedRenewal: null }));
    }
  });
}

/** Sets Premium to what the store says now. It never adds time, so a replay extends nothing. */
export async function verify(
  { db, now, stores }: PremiumContext,
  features: Feature[],
  uid: string,
  receipt: Receipt | null,
) {
  const saved = await readDoc(docOf(db, subscriptions, uid));
  const source = receipt ?? saved;
  if (!source) {
    return null;
  }
  const store = stores.get(source.store);
  if (!store) {
    throw refused('storeNotConfigured');
  }
  const externalId = 'data' in source ? await store.identify(source.data) : source.externalId;
  const checkedAt = now();
  const forgotten = saved && !receipt ? expiredLongAgo(saved, checkedAt) : null;
  const purchase = (await store.fetchPurchase(externalId)) ?? forgotten;
  if (!purchase) {
    throw receipt ? refused('invalidReceipt') : unreachable('storeUnreachable');
  }
  const outcome = await savePurchase(db, uid, {
    ...purchase,
    store: source.store,
    externalId,
    checkedAt,
  });
  await announceRenewal(db, features, outcome.saved, outcome.member.timeZone);
  await purchase.acknowledge?.();
  return { subscription: toSubscription(outcome.saved), premiumUntil: outcome.member.premiumUntil };
}
