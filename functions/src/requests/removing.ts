import type { Firestore } from 'firebase-admin/firestore';
import { groups, groupSignals } from '../../../libs/domain/groups/group';
import { refused } from '../../../libs/ports/errors';
import { drain } from '../core/bulkWrites';
import { docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import {
  groupsOpenTo,
  requestPages,
  requestPrayers,
  requestRef,
  requestsBy,
  resetFirstPage,
  writeRequest,
} from './records';

/** The request stays on its author's list, and in their other groups. */
export async function removeAsOwner(
  context: ServerContext,
  uid: string,
  groupId: string,
  requestId: string,
) {
  const { db } = context;
  if ((await readDoc(docOf(db, groups, groupId)))?.ownerId !== uid) {
    throw refused('notGroupOwner');
  }
  await db.runTransaction(async transaction => {
    const request = await readDoc(requestRef(db, requestId), transaction);
    if (request?.groupIds.includes(groupId)) {
      writeRequest(context, transaction, request, {
        groupIds: request.groupIds.filter(id => id !== groupId),
        removedFrom: [...request.removedFrom, groupId],
      });
    }
  });
}

async function tidyIfClosed(db: Firestore, groupId: string) {
  if (!(await readDoc(docOf(db, groups, groupId)))) {
    await db
      .batch()
      .delete(docOf(db, requestPages, groupId))
      .delete(docOf(db, groupSignals, groupId))
      .commit();
  }
}

/**
 * Takes a member's requests out of a group that is no longer open to them. One that they left
 * stopped seeing them when the roster changed; this keeps them from returning if the member does.
 */
export async function withdrawFromGroup(context: ServerContext, uid: string, groupId: string) {
  const { db } = context;
  const shared = requestsBy(db, uid).where('groupIds', 'array-contains', groupId);
  for (const { ref } of (await shared.get()).docs) {
    await db.runTransaction(async transaction => {
      const [member, request] = await Promise.all([
        readMember(db, uid, transaction),
        readDoc(ref, transaction),
      ]);
      const isOpen = member && (await groupsOpenTo(db, member)).includes(groupId);
      if (request && !isOpen) {
        const groupIds = request.groupIds.filter(id => id !== groupId);
        writeRequest(context, transaction, request, { groupIds });
      }
    });
  }
  await tidyIfClosed(db, groupId);
}

export async function eraseRequests(db: Firestore, uid: string) {
  await drain(requestsBy(db, uid), async page => {
    const groupIds = [...new Set(page.flatMap(request => request.data().groupIds))];
    const batch = db.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    groupIds.forEach(groupId => resetFirstPage(db, batch, groupId));
    await batch.commit();
    await Promise.all(groupIds.map(groupId => tidyIfClosed(db, groupId)));
  });
  await docOf(db, requestPrayers, uid).delete();
}
