import * as v from 'valibot';
import { collection, instant, orNull, type RecordOf } from '../../../libs/domain/collection';
import { DAY_MS, HOUR_MS } from '../../../libs/domain/localDate';
import { premiumEndOf, subscriptionSchema } from '../../../libs/domain/premium/subscription';

/** By uid: the store's latest answer about the member's subscription. */
export const subscriptions = collection(
  'subscriptions',
  v.object({
    ...subscriptionSchema.entries,
    userId: v.string(),
    store: v.string(),
    externalId: v.string(),
    sandbox: v.boolean(),
    checkedAt: instant,
    /** When the schedule next asks the store. Null once the subscription is long over. */
    recheckAt: orNull(instant),
    /** The time of a renewal that other features have yet to hear of. */
    unannouncedRenewal: orNull(instant),
  }),
);

export type SavedSubscription = RecordOf<typeof subscriptions>;

/** Which account each purchase belongs to, so that it cannot give Premium to a second. */
export const receipts = collection('receipts', v.object({ userId: v.string() }));

/** Play forgets a purchase sixty days after it ends. Much sooner, "not found" is an error at the store. */
export const FORGOTTEN_AFTER_MS = 30 * DAY_MS;

export const RETRY_AFTER_MS = HOUR_MS;

/** Daily, at the period's end, and hourly while a renewal is awaited or half done. */
export function nextCheckOf(saved: Omit<SavedSubscription, 'recheckAt'>) {
  const { status, currentPeriodEnd, checkedAt, unannouncedRenewal } = saved;
  const isPaidFor = checkedAt < currentPeriodEnd;
  if (unannouncedRenewal !== null || (!isPaidFor && checkedAt < premiumEndOf(saved))) {
    return checkedAt + RETRY_AFTER_MS;
  }
  if (status === 'expired' && checkedAt > currentPeriodEnd + FORGOTTEN_AFTER_MS) {
    return null;
  }
  return Math.min(checkedAt + DAY_MS, isPaidFor ? currentPeriodEnd : Infinity);
}
