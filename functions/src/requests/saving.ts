import { withChange, type RequestChange } from '../../../libs/domain/requests/change';
import { blankRequest, isOpen, MAX_OPEN_REQUESTS } from '../../../libs/domain/requests/request';
import { refused } from '../../../libs/ports/errors';
import { readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { requestRef, requestsBy, writeRequest } from './records';

export function save(context: ServerContext, uid: string, change: RequestChange) {
  const { db, now } = context;
  return db.runTransaction(async transaction => {
    // The lock on the member orders this with leaving a group and deleting the account.
    const [member, saved] = await Promise.all([
      readMember(db, uid, transaction),
      readDoc(requestRef(db, change.id), transaction),
    ]);
    if (!member) {
      throw refused('noAccount');
    }
    const before = saved ?? blankRequest(change.id, uid, Math.min(change.createdAt, now()));
    const after = withChange(before, change, member.groupIds, now());
    if (before.authorId !== uid || (!after.text && !after.deleted)) {
      throw refused('requestNotFound');
    }
    if (isOpen(after) && !(saved && isOpen(saved))) {
      const open = requestsBy(db, uid).where('answer', '==', null).where('deleted', '==', false);
      if ((await transaction.get(open.count())).data().count >= MAX_OPEN_REQUESTS) {
        throw refused('listFull');
      }
    }
    return writeRequest(context, transaction, before, after);
  });
}
