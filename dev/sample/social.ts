import { encourage } from '../../functions/src/community/encouragements';
import { answerFollowRequest, startFollow } from '../../functions/src/community/follows';
import { addPrayedPost } from '../../functions/src/community/posts';
import { readMember } from '../../functions/src/core/members';
import type { ServerContext } from '../../functions/src/core/feature';
import type { Person } from '../../libs/domain/community/people';
import type { PostKey } from '../../libs/domain/community/post';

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

export async function giveEncouragement(
  context: Parameters<typeof encourage>[0],
  uid: string,
  { postId, shareId }: PostKey,
) {
  const member = await readMember(context.db, uid);
  if (member) {
    await encourage(
      context,
      { uid, member, signedInAt: context.now() },
      { postId, shareId, given: true },
    );
  }
}
