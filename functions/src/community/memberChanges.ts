import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { users } from '../../../libs/domain/member';
import { collectionOf } from '../core/collections';
import type { MemberChange, ServerContext } from '../core/feature';
import { updateMember } from '../core/members';
import { acceptWaitingRequests } from './follows';
import { syncDisplayName } from './names';
import { latestPostBy } from './posts';

const gains = (before: string[], after: string[]) => after.some(id => !before.includes(id));

const shutsSomeoneOut = ({ before, after }: MemberChange) =>
  (after.isPrivate && !before.isPrivate) ||
  gains(before.blockedIds, after.blockedIds) ||
  gains(before.hiddenGroupIds, after.hiddenGroupIds) ||
  gains(after.groupIds, before.groupIds);

/** Touches a member's latest post, so that the rules are asked again for everyone who has their profile open. */
async function recheckViewers(db: Firestore, uid: string) {
  const [latest] = (await latestPostBy(db, uid).get()).docs;
  await latest?.ref.update({ revision: FieldValue.increment(1) });
}

/** An offline sign-out leaves a phone's token on the old account. Only the latest account keeps it. */
function removeDuplicatePushTokens(db: Firestore, token: string) {
  return db.runTransaction(async transaction => {
    const holders = await transaction.get(collectionOf(db, users).where('pushToken', '==', token));
    const [, ...earlier] = holders.docs.sort(
      (a, b) => b.updateTime.toMillis() - a.updateTime.toMillis(),
    );
    earlier.forEach(({ id }) => updateMember(db, transaction, id, { pushToken: null }));
  });
}

export async function applyMemberChange(context: ServerContext, change: MemberChange) {
  const { uid, before, after } = change;
  if (shutsSomeoneOut(change)) {
    await recheckViewers(context.db, uid);
  }
  if (before.isPrivate && !after.isPrivate) {
    await acceptWaitingRequests(context, uid);
  }
  if (after.pushToken && after.pushToken !== before.pushToken) {
    await removeDuplicatePushTokens(context.db, after.pushToken);
  }
  if (after.displayName !== before.displayName) {
    await syncDisplayName(context, uid);
  }
}
