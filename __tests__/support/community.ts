import { randomUUID } from 'node:crypto';
import { range } from '../../dev/sample/members';
import { syncFeeds } from '../../functions/src/community/feeds';
import { readPost } from '../../functions/src/community/posts';
import { reflectionPostId } from '../../functions/src/community/reflectionPost';
import { ALWAYS_ASKED } from '../../libs/domain/community/feed';
import { setEncouraged } from '../../libs/domain/community/post';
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

export const encourage = (server, { uid }, { postId, shareId }, given = true) =>
  server.call(uid, setEncouraged, { postId, shareId, given });

/** A feed as it is after its member's first `count` follows, of people who never post. */
export function fillFeed(server, { uid }, count) {
  const authors = range(1, count).map(number => [`quiet${number}`, new Date(ALWAYS_ASKED)]);
  return server.db
    .doc(`feeds/${uid}`)
    .set({ authors: Object.fromEntries(authors), complete: true });
}

/** Those whose posts are in a member's feed. */
export const feedOf = async (server, { uid }) =>
  Object.keys((await server.read(`feeds/${uid}`))?.authors ?? {});

export const activityOf = async (server, { uid }) =>
  (await server.read(`activity/${uid}`))?.entries ?? [];
