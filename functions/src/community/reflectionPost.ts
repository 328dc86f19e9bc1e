import { createHash, randomUUID } from 'node:crypto';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { LocalDate } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import type { ServerContext } from '../core/context';

interface ReflectionState {
  text: string;
  shared: boolean;
  /** Stays off the post: beside the time of sharing, it would tell the author's zone. */
  localDate: LocalDate;
}

interface ReflectionChange {
  uid: string;
  member: Pick<Member, 'displayName'>;
  reflectionId: string;
  before: ReflectionState | null;
  after: ReflectionState | null;
}

/** Opaque, so that an id left in someone else's records says nothing of the author. */
export function reflectionPostId(uid: string, reflectionId: string) {
  return createHash('sha256').update(`${uid}/${reflectionId}`).digest('hex').slice(0, 32);
}

/** Keeps a reflection's post in step with it, in the transaction that saves or deletes it. It only writes. */
export function syncReflectionPost(
  { db, now }: ServerContext,
  transaction: Transaction,
  { uid, member, reflectionId, before, after }: ReflectionChange,
) {
  const postId = reflectionPostId(uid, reflectionId);
  const ref = db.doc(`feedPosts/${postId}`);
  if (!after) {
    transaction.delete(ref);
    return;
  }
  const sharing = {
    postId,
    shareId: randomUUID(),
    authorName: member.displayName,
    type: 'reflection',
    reflectionId,
    text: after.text,
    streak: null,
    encourageCount: 0,
    createdAt: Timestamp.fromMillis(now()),
  };
  // Merging keeps an operator's `takenDown` mark through every edit, unsharing and sharing again.
  const merge = (changes: object) =>
    transaction.set(ref, { ...changes, userId: uid }, { merge: true });

  if (after.shared && !before?.shared) {
    merge(sharing);
  } else if (after.shared && after.text !== before?.text) {
    merge({ text: after.text });
  } else if (!after.shared && before?.shared) {
    const fields = [...Object.keys(sharing), 'countedAt'];
    merge(Object.fromEntries(fields.map(field => [field, FieldValue.delete()])));
  }
}
