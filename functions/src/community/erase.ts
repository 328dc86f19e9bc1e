import { FieldValue, type Query } from 'firebase-admin/firestore';
import type { Collection } from '../../../libs/domain/collection';
import { activities } from '../../../libs/domain/community/activity';
import { feedItems } from '../../../libs/domain/community/feed';
import { follows } from '../../../libs/domain/community/people';
import { encouragements } from '../../../libs/domain/community/post';
import { users } from '../../../libs/domain/member';
import { deleteAll, drain, updateAll } from '../core/bulkWrites';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { reports } from '../core/reports';
import { syncActivityActor } from './activity';
import { eraseEncouragement } from './encouragements';
import { clearFeedItems, feedItemsBy, followerChunksOf } from './feedItems';
import { followRequests, loadFollow } from './followRecords';
import { postsBy } from './posts';

function eraseOneByOne<Data>(query: Query<Data>, erase: (record: Data) => Promise<unknown>) {
  return drain(query, async page => {
    for (const snapshot of page) {
      await erase(snapshot.data());
    }
  });
}

export async function eraseMember(context: ServerContext, uid: string) {
  const { db } = context;
  const whereMemberIs = <Data extends object>(
    source: Collection<Data>,
    field: keyof Data & string,
  ) => collectionOf(db, source).where(field, '==', uid);

  // First, because a follow is all that still lets anyone read the member's posts.
  await deleteAll(whereMemberIs(follows, 'followeeId'));
  await syncActivityActor(db, uid);
  await deleteAll(whereMemberIs(followRequests, 'followeeId'));
  await deleteAll(followerChunksOf(db, uid));
  await eraseOneByOne(whereMemberIs(follows, 'followerId'), ({ followeeId }) =>
    db.runTransaction(async transaction =>
      (await loadFollow(context, transaction, uid, followeeId)).end(),
    ),
  );
  await clearFeedItems(feedItemsBy(db, uid));
  await deleteAll(whereMemberIs(feedItems, 'ownerId'));

  await drain(postsBy(db, uid).select(), page =>
    Promise.all(
      page.map(async ({ ref }) => {
        await deleteAll(collectionOf(db, encouragements).where('postId', '==', ref.id));
        await ref.delete();
      }),
    ),
  );
  await eraseOneByOne(whereMemberIs(encouragements, 'userId'), given =>
    eraseEncouragement(context, given),
  );

  await docOf(db, activities, uid).delete();
  await deleteAll(whereMemberIs(reports, 'reporterId'));
  await deleteAll(whereMemberIs(reports, 'reportedId'));
  await updateAll(
    collectionOf(db, users).where('blockedIds', 'array-contains', uid),
    toUpdate(users, { blockedIds: FieldValue.arrayRemove(uid) }),
  );
}
