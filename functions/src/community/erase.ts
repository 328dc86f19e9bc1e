import { FieldValue, type Query } from 'firebase-admin/firestore';
import type { Collection } from '../../../libs/domain/collection';
import { activities } from '../../../libs/domain/community/activity';
import { feeds } from '../../../libs/domain/community/feed';
import { follows } from '../../../libs/domain/community/people';
import { encouragements } from '../../../libs/domain/community/post';
import { users } from '../../../libs/domain/member';
import { activityMentioning, loadActivity } from '../core/activity';
import { deleteAll, drain, updateAll } from '../core/bulkWrites';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { hourlyUses } from '../core/hourlyLimit';
import { reports } from '../core/reports';
import { eraseEncouragement } from './encouragements';
import { followerChunksOf, setFeedAuthor } from './feeds';
import { followDeclines, followRequests, loadFollow } from './followRecords';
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
  await deleteAll(followerChunksOf(db, uid));
  await drain(whereMemberIs(follows, 'followeeId'), page =>
    db.runTransaction(async transaction => {
      for (const follow of page) {
        setFeedAuthor(db, transaction, follow.data().followerId, uid, null);
        transaction.delete(follow.ref);
      }
    }),
  );
  await drain(activityMentioning(db, uid).select(), page =>
    Promise.all(
      page.map(({ id }) =>
        db.runTransaction(async transaction => {
          const { entries, save } = await loadActivity(db, transaction, id);
          save(entries.filter(entry => entry.actorId !== uid));
        }),
      ),
    ),
  );
  await deleteAll(whereMemberIs(followRequests, 'followeeId'));
  await deleteAll(whereMemberIs(followDeclines, 'followeeId'));
  await deleteAll(whereMemberIs(followDeclines, 'followerId'));
  await eraseOneByOne(whereMemberIs(follows, 'followerId'), ({ followeeId }) =>
    db.runTransaction(async transaction =>
      (await loadFollow(context, transaction, uid, followeeId)).end(),
    ),
  );
  await docOf(db, feeds, uid).delete();
  // Version 1 kept a document for each post in each feed.
  for (const field of ['ownerId', 'post.authorId']) {
    await deleteAll(db.collection('feedItems').where(field, '==', uid));
  }

  await drain(postsBy(db, uid).select(), page =>
    Promise.all(
      page.map(async ({ ref }) => {
        await deleteAll(collectionOf(db, encouragements).where('postId', '==', ref.id));
        await ref.delete();
      }),
    ),
  );
  await eraseOneByOne(whereMemberIs(encouragements, 'userId'), given =>
    eraseEncouragement(context, uid, given),
  );

  await docOf(db, activities, uid).delete();
  await deleteAll(whereMemberIs(hourlyUses, 'userId'));
  await deleteAll(whereMemberIs(reports, 'reporterId'));
  await deleteAll(whereMemberIs(reports, 'reportedId'));
  await updateAll(
    collectionOf(db, users).where('blockedIds', 'array-contains', uid),
    toUpdate(users, { blockedIds: FieldValue.arrayRemove(uid) }),
  );
}
