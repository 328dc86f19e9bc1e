import { writeTakedown } from '../../functions/src/community/takedowns';
import { loadActivity } from '../../functions/src/core/activity';
import { reports } from '../../functions/src/core/reports';
import { deleteAll } from '../../functions/src/core/bulkWrites';
import { collectionOf, docOf, readDoc } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/feature';
import { readMember } from '../../functions/src/core/members';
import { withEntry } from '../../libs/domain/community/activity';
import { feedPosts } from '../../libs/domain/community/post';
import { quoted } from './quoted';

const LISTED_REPORTS = 100;

export async function listReports({ db }: ServerContext) {
  const open = collectionOf(db, reports);
  const [total, dangers, oldest] = await Promise.all([
    open.count().get(),
    open.where('reason', '==', 'danger').orderBy('createdAt').limit(LISTED_REPORTS).get(),
    open.orderBy('createdAt').limit(LISTED_REPORTS).get(),
  ]);
  const others = oldest.docs.filter(report => report.data().reason !== 'danger');
  const docs = [...dangers.docs, ...others].slice(0, LISTED_REPORTS);
  const described = docs.map(snapshot => {
    const report = snapshot.data();
    return [
      `Report ${snapshot.id}`,
      `  When    ${new Date(report.createdAt).toISOString()}`,
      `  Reason  ${report.reason}`,
      `  About   ${quoted(report.reportedName)} (${report.reportedId})`,
      ...(report.postId ? [`  Post    ${quoted(report.text ?? '')}`] : []),
      ...(report.requestId ? [`  Request ${quoted(report.text ?? '')}`] : []),
    ].join('\n');
  });
  return [
    ...described,
    `Showing ${docs.length} of ${total.data().count} open reports: danger first, then the oldest.`,
  ].join('\n\n');
}

/** Hides a post for good, tells its author, and closes every report of it. */
export async function takeDown(context: ServerContext, postId: string) {
  const { db, now } = context;
  await db.runTransaction(async transaction => {
    const authorId = (await readDoc(docOf(db, feedPosts, postId), transaction))?.userId;
    const author = authorId && (await readMember(db, authorId, transaction));
    if (!author || author.takenDownPostIds?.includes(postId)) {
      return;
    }
    const { entries, save } = await loadActivity(db, transaction, authorId);
    writeTakedown(context, transaction, postId, authorId);
    save(
      withEntry(entries, {
        id: postId,
        kind: 'takedown',
        actorId: authorId,
        actorName: '',
        createdAt: now(),
      }),
    );
  });
  await deleteAll(collectionOf(db, reports).where('postId', '==', postId));
}
