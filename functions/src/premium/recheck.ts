import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import * as v from 'valibot';
import { collection, orNull } from '../../../libs/domain/collection';
import { MINUTE_MS } from '../../../libs/domain/localDate';
import { docOf, collectionOf, readDoc, toUpdate, whereInstant } from '../core/collections';
import type { Feature, ServerContext } from '../core/feature';
import { nextCheckOf, RETRY_AFTER_MS, subscriptions } from './subscriptions';
import { verify, type PremiumContext } from './verify';

export const RECHECK_EVERY_MINUTES = 5;

// 5,000 a run is 1.4 million a day.
const LIMITS = { atOnce: 25, pages: 200 };
// A run ends before the next begins.
const LONGEST_RUN_MS = (RECHECK_EVERY_MINUTES - 1) * MINUTE_MS;
const ADOPTED_AT_ONCE = 2_000;

const adoptions = collection('server', v.object({ after: orNull(v.string()), done: v.boolean() }));

/**
 * Version 1 stored no `recheckAt`, and no query finds a missing field. So the collection is walked
 * once, a page each run.
 */
export async function adoptUnscheduled({ db }: ServerContext) {
  const progressRef = docOf(db, adoptions, 'subscriptionAdoption');
  const progress = await readDoc(progressRef);
  if (progress?.done) {
    return;
  }
  const all = collectionOf(db, subscriptions).orderBy(FieldPath.documentId());
  const rest = progress?.after ? all.startAfter(progress.after) : all;
  const { docs } = await rest.limit(ADOPTED_AT_ONCE).get();
  const batch = db.batch();
  for (const found of docs.filter(one => one.get('recheckAt') === undefined)) {
    batch.update(found.ref, toUpdate(subscriptions, { recheckAt: nextCheckOf(found.data()) }));
  }
  const after = docs[ADOPTED_AT_ONCE - 1]?.id ?? null;
  await batch.set(progressRef, { after, done: after === null }).commit();
}

/** Asks the stores about the longest overdue. Each check moves its `recheckAt`, so a run may stop anywhere. */
export async function recheckDue(context: PremiumContext, features: Feature[], limits = LIMITS) {
  const { db, now } = context;
  const startedAt = now();
  const due = whereInstant(db, subscriptions, 'recheckAt', '<=', startedAt).orderBy('recheckAt');

  const recheck = ({ id, ref }: QueryDocumentSnapshot) =>
    verify(context, features, id, null).catch((error: unknown) => {
      warn('A subscription could not be rechecked', error);
      return ref.update(toUpdate(subscriptions, { recheckAt: now() + RETRY_AFTER_MS }));
    });

  for (let page = 0; page < limits.pages && now() - startedAt < LONGEST_RUN_MS; page++) {
    const { docs } = await due.select().limit(limits.atOnce).get();
    // One that was deleted meanwhile cannot be put off, and need not be.
    await Promise.allSettled(docs.map(recheck));
    if (docs.length < limits.atOnce) {
      return;
    }
  }
}
