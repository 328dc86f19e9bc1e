import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import { REPORT_REASONS, type Complaint } from '../../../libs/domain/community/report';
import { refused } from '../../../libs/ports/errors';
import { docOf } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { readPost } from './posts';
import { readAccess } from './profiles';

/** A report keeps the name and words as they were, since their author can change them. */
export const reports = collection(
  'reports',
  v.object({
    reason: v.picklist(REPORT_REASONS),
    reporterId: v.string(),
    reportedId: v.string(),
    reportedName: v.string(),
    postId: v.nullable(v.string()),
    text: v.nullable(v.string()),
    createdAt: instant,
  }),
);

/** A member has one open report for each person or post; a second replaces the first. */
export function fileReport(
  { db, now }: ServerContext,
  reporter: Caller,
  { uid, postId, reason }: Complaint,
) {
  return db.runTransaction(async transaction => {
    const reported = await readMember(db, uid, transaction);
    if (!reported || uid === reporter.uid) {
      throw refused('personNotFound');
    }
    const post = postId ? await readPost(db, postId, transaction) : null;
    if (
      postId &&
      (post?.userId !== uid || !(await readAccess(db, reporter, uid, reported)).maySee)
    ) {
      throw refused('postNotFound');
    }
    transaction.set(docOf(db, reports, `${reporter.uid}_${postId ?? uid}`), {
      reason,
      reporterId: reporter.uid,
      reportedId: uid,
      reportedName: reported.displayName,
      postId,
      text: post?.text ?? null,
      createdAt: now(),
    });
  });
}
