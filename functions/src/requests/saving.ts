import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { withChange, type RequestChange } from '../../../libs/domain/requests/change';
import { blankRequest, isOpen, MAX_OPEN_REQUESTS } from '../../../libs/domain/requests/request';
import { refused } from '../../../libs/ports/errors';
import { readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { groupsOpenTo, requestRef, requestsBy, writeRequest } from './records';

async function hasRoom(db: Firestore, transaction: Transaction, uid: string) {
  const open = requestsBy(db, uid).where('answer', '==', null).where('deleted', '==', false);
  return (await transaction.get(open.count())).data().count < MAX_OPEN_REQUESTS;
}

export async function save(context: ServerContext, uid: string, change: RequestChange) {
  const { db, now } = context;
  const request = await db.runTransaction(async transaction => {
    // The lock on the member orders this with leaving a group and deleting the account.
    const [member, saved] = await Promise.all([
      readMember(db, uid, transaction),
      readDoc(requestRef(db, change.id), transaction),
    ]);
    if (!member) {
      throw refused('noAccount');
    }
    const before = saved ?? blankRequest(change.id, uid, Math.min(change.createdAt, now()));
    const groupIds = await groupsOpenTo(db, member);
    const after = withChange(before, change, groupIds, now());
    if (before.authorId !== uid || (!after.text && !after.deleted)) {
      throw refused('requestNotFound');
    }
    const needsRoom = isOpen(after) && !(saved && isOpen(saved));
    if (!needsRoom || (await hasRoom(db, transaction, uid))) {
      return writeRequest(context, transaction, before, after);
    }
    if (saved) {
      // It cannot be reopened, but a withdrawal that came with that must stand.
      const edits = { ...change.edits, answer: saved.answer };
      const rest = withChange(saved, { ...change, edits }, groupIds, now());
      writeRequest(context, transaction, saved, rest);
    }
    return null;
  });
  if (!request) {
    throw refused('listFull');
  }
  return request;
}
