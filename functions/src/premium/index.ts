import { randomUUID } from 'node:crypto';
import { getBillingId, verifySubscription } from '../../../libs/domain/premium/subscription';
import { deleteAll } from '../core/bulkWrites';
import { collectionOf, docOf } from '../core/collections';
import { handle, type Feature } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import { receipts, subscriptions, verify, type PremiumContext } from './verify';

export function premiumFeature(context: PremiumContext, features: Feature[]): Feature {
  const { db } = context;
  return {
    handlers: [
      handle(getBillingId, (_input, { uid }) =>
        db.runTransaction(async transaction => {
          const billingId = (await readMember(db, uid, transaction))?.billingId ?? randomUUID();
          updateMember(db, transaction, uid, { billingId });
          return billingId;
        }),
      ),
      handle(verifySubscription, ({ receipt }, caller) =>
        verify(context, features, caller, receipt),
      ),
    ],
    async erase(uid) {
      await deleteAll(collectionOf(db, receipts).where('userId', '==', uid));
      await docOf(db, subscriptions, uid).delete();
    },
  };
}
