import { randomUUID } from 'node:crypto';
import { giveEncouragement } from '../../dev/sample/social';
import { countEncouragements } from '../../functions/src/community/encouragements';
import { syncFeeds } from '../../functions/src/community/feedItems';
import { readPost } from '../../functions/src/community/posts';
import { reflectionPostId } from '../../functions/src/community/reflectionPost';
import { deleteReflection, saveReflection } from '../../libs/domain/journal/endpoints';

/**
 * Shares a reflection through the journal's endpoints, and gives the means to change it.
 * Each change's trigger is delivered here too, which an isolated project needs and a live one must survive.
 */
export async function shareReflection(server, author, text = 'Grateful for the quiet.') {
  const id = randomUUID();
  const fields = {
    id,
    text,
    shared: true,
    photoKey: null,
    localDate: author.today,
    createdAt: server.now(),
    revisions: [],
  };
  const read = () => readPost(server.db, reflectionPostId(author.uid, id));

  async function change(endpoint, changed) {
    const before = await read();
    Object.assign(fields, changed, { revisions: [...fields.revisions, randomUUID()] });
    await server.call(author.uid, endpoint, fields);
    const after = await read();
    await syncFeeds(server, before, after);
    return after;
  }

  const { postId, shareId } = await change(saveReflection);
  return {
    postId,
    shareId,
    read,
    edit: changed => change(saveReflection, changed),
    remove: () => change(deleteReflection),
  };
}

/** Encourages a post and delivers the trigger. */
export async function encourage(server, member, post) {
  const given = await giveEncouragement(server, member.uid, post);
  await countEncouragements(server, given);
  return given;
}

/** The `shareId`s that a member's feed points to. */
export async function feedOf(server, { uid }) {
  const items = await server.db.collection('feedItems').where('ownerId', '==', uid).get();
  return items.docs.flatMap(item => item.get('post.shareId') ?? []);
}

export const activityOf = async (server, { uid }) =>
  (await server.read(`activity/${uid}`))?.entries ?? [];
