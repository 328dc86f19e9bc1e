import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { feedPosts } from '../../../libs/domain/community/post';
import { drain } from '../core/bulkWrites';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import { withdrawnFields } from './posts';

/** Others can read what is left of a post, so the mark goes on its author's own record. */
export function writeTakedown(
  { db, now }: ServerContext,
  transaction: Transaction,
  postId: string,
  authorId: string,
) {
  const emptied = { ...withdrawnFields(now()), takenDown: FieldValue.delete() };
  transaction.update(docOf(db, feedPosts, postId), toUpdate(feedPosts, emptied));
  updateMember(db, transaction, authorId, { takenDownPostIds: FieldValue.arrayUnion(postId) });
}

/** Version 1 left the mark and the words on the post, and a query cannot leave them out. */
export function upgradeTakedowns(context: ServerContext) {
  const { db } = context;
  const upgrade = (postId: string, authorId?: string) =>
    db.runTransaction(async transaction => {
      if (authorId && (await readMember(db, authorId, transaction))) {
        writeTakedown(context, transaction, postId, authorId);
      } else {
        transaction.delete(docOf(db, feedPosts, postId));
      }
    });
  return drain(collectionOf(db, feedPosts).where('takenDown', '==', true), posts =>
    Promise.all(posts.map(post => upgrade(post.id, post.data().userId))),
  );
}
