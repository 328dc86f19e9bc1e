import { createHash, randomUUID } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { feedPosts, hourOf, type Post } from '../../../libs/domain/community/post';
import { docOf, readDoc } from '../core/collections';
import type { ReflectionChange, ServerContext } from '../core/feature';
import { withdrawnFields } from './posts';

/** Opaque, so that an id left in someone else's records says nothing of the author. */
export function reflectionPostId(uid: string, reflectionId: string) {
  return createHash('sha256').update(`${uid}/${reflectionId}`).digest('hex').slice(0, 32);
}

/** Creates, edits, empties or deletes a reflection's post to match a change to the reflection. */
export async function syncReflectionPost(
  { db, now }: ServerContext,
  transaction: Transaction,
  { uid, member, reflectionId, before, after }: ReflectionChange,
) {
  const postId = reflectionPostId(uid, reflectionId);
  const ref = docOf(db, feedPosts, postId);
  const mayHavePost = before && (before.shared || after?.shared);
  // A takedown stands through every edit, unsharing and sharing again.
  if (
    member.takenDownPostIds?.includes(postId) ||
    (mayHavePost && (await readDoc(ref, transaction))?.takenDown)
  ) {
    return;
  }
  const merge = (changes: object) =>
    transaction.set(ref, { ...changes, userId: uid, changedAt: hourOf(now()) }, { merge: true });

  if (after?.shared && !before?.shared) {
    // The reflection's date stays off the post: beside `createdAt`, it would reveal the author's zone.
    const post: Omit<Post, 'userId' | 'revision'> = {
      postId,
      shareId: randomUUID(),
      authorName: member.displayName,
      type: 'reflection',
      reflectionId,
      text: after.text,
      streak: null,
      encourageCount: 0,
      createdAt: now(),
    };
    merge({ ...post, expiresAt: FieldValue.delete() });
  } else if (after?.shared && after.text !== before?.text) {
    merge({ text: after.text });
  } else if (!after?.shared && before?.shared) {
    merge(withdrawnFields(now()));
  }
}
