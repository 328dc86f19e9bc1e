import { randomUUID } from 'node:crypto';
import { getBillingId, verifySubscription } from '../../../libs/domain/premium/subscription';
import { deleteAll } from '../core/bulkWrites';
import { collectionOf, docOf } from '../core/collections';
import { handle, type Feature } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import { adoptUnscheduled, RECHECK_EVERY_MINUTES, recheckDue } from './recheck';
import { receipts, subscriptions } from './subscriptions';
import { verify, type PremiumContext } from './verify';

export function premiumFeature(context: PremiumContext, features: Feature[]): Feature {
  const { db, storeSecrets } = context;
  return {
    handlers: [
      handle(getBillingId, (_input, { uid }) =>
        db.runTransaction(async transaction => {
          const billingId = (await readMember(db, uid, transaction))?.billingId ?? randomUUID();
          updateMember(db, transaction, uid, { billingId });
          return billingId;
        }),
      ),
      handle(verifySubscription, async ({ receipt }, { uid, member: { premiumUntil } }) => {
        const verified = await verify(context, features, uid, receipt);
        return verified ?? { subscription: null, premiumUntil };
      }),
    ],
    jobs: {
      recheckSubscriptions: {
        everyMinutes: RECHECK_EVERY_MINUTES,
        run: () => adoptUnscheduled(context).finally(() => recheckDue(context, features)),
      },
    },
    secrets: { billing: storeSecrets, recheckSubscriptions: storeSecrets },
    async erase(uid) {
      await deleteAll(collectionOf(db, receipts).where('userId', '==', uid));
      await docOf(db, subscriptions, uid).delete();
    },
  };
}
