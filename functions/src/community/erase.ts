import { FieldValue, type Query } from 'firebase-admin/firestore';
import type { Follow } from '../../../libs/domain/community/people';
import type { Encouragement } from '../../../libs/domain/community/post';
import { fromStored } from '../../../libs/domain/stored';
import type { ServerContext } from '../core/context';
import { deleteAll, drain, updateAll } from '../core/documents';
import { refreshMentions } from './activity';
import { eraseEncouragement } from './encouragements';
import { chunksOf, itemsFrom, recall } from './feedItems';
import { openFollow } from './followRecords';
import { postsBy } from './posts';

function inTurn<Plain>(query: Query, erase: (record: Plain) => Promise<unknown>) {
  return drain(query, async page => {
    for (const snapshot of page) {
      await erase(fromStored<Plain>(snapshot.data()));
    }
  });
}

export async function eraseMember(context: ServerContext, uid: string) {
  const { db } = context;
  const naming = (collection: string, field: string) =>
    db.collection(collection).where(field, '==', uid);

  // First, because a follow is all that still lets anyone read the member's posts.
  await deleteAll(naming('follows', 'followeeId'));
  await refreshMentions(db, uid);
  await deleteAll(naming('followRequests', 'followeeId'));
  await deleteAll(chunksOf(db, uid));
  await inTurn<Follow>(naming('follows', 'followerId'), ({ followeeId }) =>
    db.runTransaction(async transaction =>
      (await openFollow(context, transaction, uid, followeeId)).end(),
    ),
  );
  await recall(itemsFrom(db, uid));
  await deleteAll(naming('feedItems', 'ownerId'));

  await drain(postsBy(db, uid).select(), page =>
    Promise.all(
      page.map(async ({ ref }) => {
        await deleteAll(db.collection('encouragements').where('postId', '==', ref.id));
        await ref.delete();
      }),
    ),
  );
  await inTurn<Encouragement>(naming('encouragements', 'userId'), given =>
    eraseEncouragement(context, given),
  );

  await db.doc(`activity/${uid}`).delete();
  await deleteAll(naming('reports', 'reporterId'));
  await deleteAll(naming('reports', 'reportedId'));
  await updateAll(db.collection('users').where('blockedIds', 'array-contains', uid), {
    blockedIds: FieldValue.arrayRemove(uid),
  });
}
