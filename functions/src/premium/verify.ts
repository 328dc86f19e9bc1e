import { createHash } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import { DAY_MS, localDateAt } from '../../../libs/domain/localDate';
import { users, withGrant, type Member } from '../../../libs/domain/member';
import { PLANS, type Receipt, type Subscription } from '../../../libs/domain/premium/subscription';
import { refused, unreachable } from '../../../libs/ports/errors';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { Caller, Feature, ServerContext } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import type { PremiumAdapters } from './adapters';
import type { Purchase } from './store';

export type PremiumContext = ServerContext & PremiumAdapters;

/** By uid: the store's latest answer about the member's subscription. */
export const subscriptions = collection(
  'subscriptions',
  v.object({
    userId: v.string(),
    plan: v.picklist(PLANS),
    status: v.picklist(['active', 'past_due', 'canceled', 'expired']),
    currentPeriodEnd: instant,
    store: v.string(),
    externalId: v.string(),
    sandbox: v.boolean(),
    checkedAt: instant,
  }),
);

/** Which account each purchase belongs to, so that it cannot give Premium to a second. */
export const receipts = collection('receipts', v.object({ userId: v.string() }));

/** Play forgets a purchase sixty days after it ends. Much sooner, "not found" is an error at the store. */
const FORGOTTEN_AFTER_MS = 30 * DAY_MS;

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
        return { subscription: toSubscription(saved), premiumUntil: member.premiumUntil };
      }
    }
    const subscription = { ...toSubscription(purchase), currentPeriodEnd: paidUntil };
    transaction.set(docOf(db, subscriptions, uid), {
      ...subscription,
      userId: uid,
      store,
      externalId,
      sandbox,
      checkedAt,
    });
    const premiumUntil = withGrant(member, paidUntil);
    if (premiumUntil !== member.premiumUntil) {
      updateMember(db, transaction, uid, { premiumUntil });
    }
    return { subscription, premiumUntil };
  });
}

/** Sets Premium to what the store says now. It never adds time, so a replay extends nothing. */
export async function verify(
  { db, now, stores }: PremiumContext,
  features: Feature[],
  { uid, member }: Caller,
  receipt: Receipt | null,
) {
  const saved = await readDoc(docOf(db, subscriptions, uid));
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
  const wasRunning = saved?.externalId === externalId && saved.currentPeriodEnd > saved.checkedAt;
  if (wasRunning && purchase.currentPeriodEnd > saved.currentPeriodEnd) {
    const from = localDateAt(saved.currentPeriodEnd, member.timeZone);
    await Promise.all(features.map(feature => feature.onPremiumRenewed?.(uid, from)));
  }
  await purchase.acknowledge?.();
  return outcome;
}
