import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { idSchema } from '../text';

export const REPORT_REASONS = [
  'harassment',
  'hate',
  'sexual',
  'danger',
  'spam',
  'impersonation',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

const complaintSchema = v.object({
  uid: idSchema,
  postId: v.nullable(idSchema),
  reason: v.picklist(REPORT_REASONS),
});

/** About a person, or one of their posts. */
export type Complaint = v.InferOutput<typeof complaintSchema>;

export const sendReport = endpoint()('sendReport', complaintSchema, { perMinute: 10 });
