import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { profiles, searchProfileOf } from '../../../libs/domain/community/nameSearch';
import { FEED_LIFETIME_MS, feedPosts, hourOf } from '../../../libs/domain/community/post';
import type { Member } from '../../../libs/domain/member';
import { activityMentioning } from '../core/activity';
import { docOf, readDoc, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { postsBy } from './posts';

const PAGE_SIZE = 100;

/**
 * Repeats `renamePage` while it fills a page. Each page reads the saved name, not the event's,
 * since two renames may arrive in either order.
 */
async function inPages(
  db: Firestore,
  uid: string,
  renamePage: (transaction: Transaction, member: Member) => Promise<number>,
) {
  let size;
  do {
    size = await db.runTransaction(async transaction => {
      const member = await readMember(db, uid, transaction);
      return member ? renamePage(transaction, member) : 0;
    });
  } while (size === PAGE_SIZE);
}

/** Puts a member's name where search and lists of people find it. */
export function publishProfile(db: Firestore, uid: string) {
  return db.runTransaction(async transaction => {
    const member = await readMember(db, uid, transaction);
    if (member) {
      transaction.set(docOf(db, profiles, uid), searchProfileOf(member.displayName), {
        merge: true,
      });
    }
  });
}

function renamePosts({ db, now }: ServerContext, uid: string) {
  return inPages(db, uid, async (transaction, { displayName: authorName }) => {
    const outdated = await transaction.get(
      postsBy(db, uid).where('authorName', '!=', authorName).limit(PAGE_SIZE),
    );
    for (const post of outdated.docs) {
      // Followers read every post that is marked as changed.
      const isInFeeds = (post.data().createdAt ?? 0) > now() - FEED_LIFETIME_MS;
      const fields = { authorName, ...(isInFeeds && { changedAt: hourOf(now()) }) };
      transaction.update(post.ref, toUpdate(feedPosts, fields));
    }
    return outdated.size;
  });
}

/** Each page saves how far the rename has come, so a retry carries on from there. */
function renameInActivity(db: Firestore, uid: string) {
  const profile = docOf(db, profiles, uid);
  const mentions = activityMentioning(db, uid).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  return inPages(db, uid, async (transaction, { displayName: actorName, chosenAt }) => {
    const choice = `${chosenAt.displayName ?? 0} ${actorName}`;
    const progress = (await readDoc(profile, transaction))?.renamed;
    const page = await transaction.get(
      progress?.choice === choice ? mentions.startAfter(progress.upTo) : mentions,
    );
    for (const snapshot of page.docs) {
      const { entries, actorIds } = snapshot.data();
      transaction.set(snapshot.ref, {
        actorIds,
        entries: entries.map(entry => (entry.actorId === uid ? { ...entry, actorName } : entry)),
      });
    }
    const upTo = page.docs.at(-1)?.id;
    if (upTo) {
      transaction.update(profile, { renamed: { choice, upTo } });
    }
    return page.size;
  });
}

export async function syncDisplayName(context: ServerContext, uid: string) {
  await publishProfile(context.db, uid);
  await renamePosts(context, uid);
  await renameInActivity(context.db, uid);
}
