import { answerFollowRequest, startFollow } from '../../functions/src/community/follows';
import { addPrayedPost } from '../../functions/src/community/posts';
import { docOf } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/feature';
import type { Person } from '../../libs/domain/community/people';
import { encouragementId, encouragements, type PostKey } from '../../libs/domain/community/post';

/** A request and its acceptance. */
export async function makeFollower(context: ServerContext, followerId: string, followeeId: string) {
  if ((await startFollow(context, followerId, followeeId)) === 'pending') {
    await answerFollowRequest(context, followerId, followeeId, true);
  }
}

/** The post alone, with no log behind it. */
export async function givePrayedPost(
  context: ServerContext,
  { uid, displayName }: Person,
  streak = 1,
): Promise<PostKey> {
  const postId = await context.db.runTransaction(async transaction =>
    addPrayedPost(context, transaction, { userId: uid, authorName: displayName, streak }),
  );
  return { postId, shareId: postId };
}

/** Writes an encouragement as the app would. */
export async function giveEncouragement(
  { db, now }: ServerContext,
  userId: string,
  { postId, shareId }: PostKey,
) {
  const given = { postId, shareId, userId, createdAt: now() };
  await docOf(db, encouragements, encouragementId(shareId, userId)).set(given);
  return given;
}
