import type { ReportReason } from '../../../libs/domain/community/report';
import { addActivity } from '../core/activity';
import { deleteAll } from '../core/bulkWrites';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { logReport, reports } from '../core/reports';
import { readMatesRequest, requestRef, writeRequest } from './records';

/** A member has one open report for each request; a second replaces the first. */
export async function fileReport(
  { db, now }: ServerContext,
  reporter: Caller,
  requestId: string,
  reason: ReportReason,
) {
  const { request, author } = await readMatesRequest(db, reporter, requestId);
  await docOf(db, reports, `${reporter.uid}_request_${requestId}`).set({
    reason,
    reporterId: reporter.uid,
    reportedId: request.authorId,
    reportedName: author.displayName,
    postId: null,
    requestId,
    text: [request.text, request.answer].filter(Boolean).join('\n\n'),
    createdAt: now(),
  });
  logReport(reason);
}

/** For the operator: takes a request out of every group for good, tells its author, and closes its reports. */
export async function takeDownRequest(context: ServerContext, requestId: string) {
  const { db, now } = context;
  const request = await db.runTransaction(async transaction => {
    const saved = await readDoc(requestRef(db, requestId), transaction);
    return saved && writeRequest(context, transaction, saved, { takenDown: true, groupIds: [] });
  });
  if (request) {
    await addActivity(db, request.authorId, {
      id: requestId,
      kind: 'requestTakedown',
      actorId: request.authorId,
      actorName: '',
      createdAt: now(),
    });
  }
  await deleteAll(collectionOf(db, reports).where('requestId', '==', requestId));
}
