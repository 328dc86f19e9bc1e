import { openActivity } from '../../functions/src/community/activity';
import type { ServerContext } from '../../functions/src/core/context';
import { deleteAll } from '../../functions/src/core/documents';
import { withEntry } from '../../libs/domain/community/activity';
import type { Report } from '../../libs/domain/community/report';
import { fromStored } from '../../libs/domain/stored';

const LISTED_REPORTS = 100;

// A member's words must not be able to move the cursor or reorder the operator's screen.
const quoted = (text: string) =>
  JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\ufffd');

export async function listReports({ db }: ServerContext) {
  const reports = db.collection('reports');
  const [total, { docs }] = await Promise.all([
    reports.count().get(),
    reports.orderBy('createdAt').limit(LISTED_REPORTS).get(),
  ]);
  const described = docs.map(snapshot => {
    const report = fromStored<Report>(snapshot.data());
    return [
      `Report ${snapshot.id}`,
      `  When    ${new Date(report.createdAt).toISOString()}`,
      `  Reason  ${report.reason}`,
      `  About   ${quoted(report.reportedName)} (${report.reportedId})`,
      ...(report.postId ? [`  Post    ${quoted(report.text ?? '')}`] : []),
    ].join('\n');
  });
  return [
    ...described,
    `Showing the oldest ${docs.length} of ${total.data().count} open reports.`,
  ].join('\n\n');
}

/** Hides a post for good, tells its author, and closes every report of it. */
export async function takeDown({ db, now }: ServerContext, postId: string) {
  await db.runTransaction(async transaction => {
    const post = await transaction.get(db.doc(`feedPosts/${postId}`));
    if (!post.exists || post.get('takenDown')) {
      return;
    }
    const authorId = post.get('userId') as string;
    const { entries, save } = await openActivity(db, transaction, authorId);
    transaction.update(post.ref, { takenDown: true });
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
  await deleteAll(db.collection('reports').where('postId', '==', postId));
}

/** Bars sign-in. A session already open ends with its ID token, within the hour. */
export async function suspend({ auth }: ServerContext, uid: string) {
  await auth.updateUser(uid, { disabled: true });
  await auth.revokeRefreshTokens(uid);
}
