import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import {
  encouragementId,
  encouragements,
  FEED_LIFETIME_MS,
  feedPosts,
  hourOf,
  type Post,
  type PostKey,
} from '../../../libs/domain/community/post';
import { bestLanguage } from '../../../libs/localization/languages';
import { wordsIn } from '../../../libs/localization/translator';
import { refused } from '../../../libs/ports/errors';
import { addActivity, loadActivity } from '../core/activity';
import { docOf, toUpdate } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import type { CommunityAdapters } from './adapters';
import { readPost } from './posts';
import { maySee } from './profiles';

type Tap = PostKey & { given: boolean };

async function readSharing({ db }: ServerContext, { postId, shareId }: PostKey) {
  const post = await readPost(db, postId);
  return post?.shareId === shareId ? post : null;
}

/**
 * Writes an encouragement and its post's count in one commit, and tells whether anything changed.
 * The transaction never reads the post, so a crowd does not fight over its lock.
 */
function saveTap({ db, now }: ServerContext, userId: string, tap: Tap, post: Post | null) {
  const { postId, shareId, given } = tap;
  const ref = docOf(db, encouragements, encouragementId(shareId, userId));
  const expiry = post?.type === 'prayed' && { expiresAt: now() + FEED_LIFETIME_MS };
  const saving = db.runTransaction(async transaction => {
    if (given) {
      transaction.create(ref, { postId, shareId, userId, createdAt: now(), ...expiry });
    } else if ((await transaction.get(ref)).exists) {
      transaction.delete(ref);
    } else {
      return false;
    }
    if (post) {
      transaction.update(
        docOf(db, feedPosts, postId),
        toUpdate(feedPosts, {
          encourageCount: FieldValue.increment(given ? 1 : -1),
          revision: FieldValue.increment(1),
          changedAt: hourOf(now()),
        }),
      );
    }
    return true;
  });
  // `create` refuses a repeat, which saves every first tap a read.
  return saving.catch((error: { code: GrpcStatus }) =>
    error.code === GrpcStatus.ALREADY_EXISTS ? false : Promise.reject(error),
  );
}

/** Only the tap that first adds the entry to Activity sends a notification. */
async function tellAuthor(
  { db, now, push }: ServerContext & CommunityAdapters,
  { uid: actorId, member: { displayName: actorName } }: Caller,
  { userId: authorId, shareId, type }: Post,
  given: boolean,
) {
  const id = encouragementId(shareId, actorId);
  const kind = type === 'prayed' ? 'encouragedPrayer' : 'encouragedReflection';
  const isNew =
    given && (await addActivity(db, authorId, { id, kind, actorId, actorName, createdAt: now() }));
  if (!isNew) {
    await db.runTransaction(async transaction => {
      const { entries, save } = await loadActivity(db, transaction, authorId);
      save(entries.map(entry => (entry.id === id ? { ...entry, withdrawn: !given } : entry)));
    });
  } else if (push) {
    const author = await readMember(db, authorId);
    const t = wordsIn(bestLanguage([author?.pushLanguage ?? null]));
    await push.send(authorId, {
      kind: 'encouragement',
      title: t('common.appName'),
      body: t('system.encouraged', { name: actorName }),
    });
  }
}

export async function encourage(
  context: ServerContext & CommunityAdapters,
  caller: Caller,
  tap: Tap,
) {
  const post = await readSharing(context, tap);
  const isOthers = post && post.userId !== caller.uid;
  if (tap.given && !(isOthers && (await maySee(context.db, caller, post.userId)))) {
    throw refused('postNotFound');
  }
  const changed = await saveTap(context, caller.uid, tap, post);
  if (!post) {
    return 0;
  }
  await tellAuthor(context, caller, post, tap.given);
  // Someone who only takes back nothing has not shown that they may see the post.
  return changed || tap.given ? post.revision + Number(changed) : 0;
}

export async function eraseEncouragement(context: ServerContext, uid: string, key: PostKey) {
  await saveTap(context, uid, { ...key, given: false }, await readSharing(context, key));
}
