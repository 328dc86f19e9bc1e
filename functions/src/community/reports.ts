import type { Complaint } from '../../../libs/domain/community/report';
import { refused } from '../../../libs/ports/errors';
import { docOf } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { logReport, reports } from '../core/reports';
import { readPost } from './posts';
import { maySee } from './profiles';

/** A member has one open report for each person or post; a second replaces the first. */
export async function fileReport(
  { db, now }: ServerContext,
  reporter: Caller,
  { uid, postId, reason }: Complaint,
) {
  await db.runTransaction(async transaction => {
    const reported = await readMember(db, uid, transaction);
    if (!reported || uid === reporter.uid) {
      throw refused('personNotFound');
    }
    const post = postId ? await readPost(db, postId, transaction) : null;
    if (postId && (post?.userId !== uid || !(await maySee(db, reporter, uid)))) {
      throw refused('postNotFound');
    }
    transaction.set(docOf(db, reports, `${reporter.uid}_${postId ?? uid}`), {
      reason,
      reporterId: reporter.uid,
      reportedId: uid,
      reportedName: reported.displayName,
      postId,
      requestId: null,
      text: post?.text ?? null,
      createdAt: now(),
    });
  });
  logReport(reason);
}
