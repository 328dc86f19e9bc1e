import { warn } from 'firebase-functions/logger';
import * as v from 'valibot';
import { collection, instant, orNull } from '../../../libs/domain/collection';
import { REPORT_REASONS, type ReportReason } from '../../../libs/domain/community/report';

/** A report keeps the name and words as they were, since their author can change them. */
export const reports = collection(
  'reports',
  v.object({
    reason: v.picklist(REPORT_REASONS),
    reporterId: v.string(),
    reportedId: v.string(),
    reportedName: v.string(),
    postId: v.nullable(v.string()),
    requestId: orNull(v.string()),
    text: v.nullable(v.string()),
    createdAt: instant,
  }),
);

/** The entry that the operator's alert watches. Logs outlive an account, so it names nobody. */
export function logReport(reason: ReportReason) {
  warn('A report is waiting', { event: 'report', reason });
}
