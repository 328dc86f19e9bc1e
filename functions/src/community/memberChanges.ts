import type { Firestore } from 'firebase-admin/firestore';
import { readMember } from '../core/members';
import { refreshMentions } from './activity';
import { postsBy } from './posts';

const RENAME_PAGE_SIZE = 200;

/** Reads the name itself rather than trusting the event, since two renames may arrive in either order. */
export async function spreadName(db: Firestore, uid: string) {
  const renamePage = () =>
    db.runTransaction(async transaction => {
      const authorName = (await readMember(db, uid, transaction))?.displayName;
      if (!authorName) {
        return 0;
      }
      const outdated = await transaction.get(
        postsBy(db, uid).where('authorName', '!=', authorName).select().limit(RENAME_PAGE_SIZE),
      );
      outdated.forEach(({ ref }) => transaction.update(ref, { authorName }));
      return outdated.size;
    });

  let renamed;
  do {
    renamed = await renamePage();
  } while (renamed === RENAME_PAGE_SIZE);
  await refreshMentions(db, uid);
}

/** A phone's token belongs to one account. After a sign-out that never reached the server, the latest keeps it. */
export function settlePushToken(db: Firestore, token: string) {
  return db.runTransaction(async transaction => {
    const holders = await transaction.get(db.collection('users').where('pushToken', '==', token));
    const [, ...earlier] = holders.docs.sort(
      (a, b) => b.updateTime.toMillis() - a.updateTime.toMillis(),
    );
    earlier.forEach(({ ref }) => transaction.update(ref, { pushToken: null }));
  });
}
