import { randomUUID } from 'node:crypto';
import { getBillingId, verifySubscription } from '../../../libs/domain/premium/subscription';
import { deleteAll } from '../core/documents';
import { handle, type Feature } from '../core/feature';
import { readMember } from '../core/members';
import { verify, type PremiumContext } from './verify';

export function premiumFeature(deps: PremiumContext): Feature {
  const { db } = deps;
  return {
    handlers: [
      handle(getBillingId, (_input, { uid }) =>
        db.runTransaction(async transaction => {
          const billingId = (await readMember(db, uid, transaction))?.billingId ?? randomUUID();
          transaction.update(db.doc(`users/${uid}`), { billingId });
          return billingId;
        }),
      ),
      handle(verifySubscription, ({ receipt }, caller) => verify(deps, caller, receipt)),
    ],
    async erase(uid) {
      await deleteAll(db.collection('receipts').where('userId', '==', uid));
      await db.doc(`subscriptions/${uid}`).delete();
    },
  };
}
