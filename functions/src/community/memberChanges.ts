import type { Firestore } from 'firebase-admin/firestore';
import { feedPosts } from '../../../libs/domain/community/post';
import { users } from '../../../libs/domain/member';
import { collectionOf, toUpdate } from '../core/collections';
import { readMember, updateMember } from '../core/members';
import { syncActivityActor } from './activity';
import { postsBy } from './posts';

const RENAME_PAGE_SIZE = 200;

/**
 * Copies a member's name to their posts and to others' Activity. It reads the saved name, not the
 * event's, since two renames may arrive in either order.
 */
export async function syncDisplayName(db: Firestore, uid: string) {
  const renamePage = () =>
    db.runTransaction(async transaction => {
      const authorName = (await readMember(db, uid, transaction))?.displayName;
      if (!authorName) {
        return 0;
      }
      const outdated = await transaction.get(
        postsBy(db, uid).where('authorName', '!=', authorName).select().limit(RENAME_PAGE_SIZE),
      );
      outdated.forEach(({ ref }) => transaction.update(ref, toUpdate(feedPosts, { authorName })));
      return outdated.size;
    });

  let renamed;
  do {
    renamed = await renamePage();
  } while (renamed === RENAME_PAGE_SIZE);
  await syncActivityActor(db, uid);
}

/** An offline sign-out leaves a phone's token on the old account. Only the latest account keeps it. */
export function removeDuplicatePushTokens(db: Firestore, token: string) {
  return db.runTransaction(async transaction => {
    const holders = await transaction.get(collectionOf(db, users).where('pushToken', '==', token));
    const [, ...earlier] = holders.docs.sort(
      (a, b) => b.updateTime.toMillis() - a.updateTime.toMillis(),
    );
    earlier.forEach(({ id }) => updateMember(db, transaction, id, { pushToken: null }));
  });
}
