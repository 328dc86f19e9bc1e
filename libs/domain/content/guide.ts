import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { traditionSchema } from '../member';

export const GUIDE_KINDS = ['beginner', 'experienced', 'prayers'] as const;

/** What every member may know of a guide, locked or not. */
export const guideSummarySchema = v.object({
  id: v.string(),
  tradition: traditionSchema,
  kind: v.picklist(GUIDE_KINDS),
  title: v.string(),
  summary: v.string(),
  premium: v.boolean(),
  order: v.number(),
  minutes: v.number(),
  /** Changes whenever the guide does. */
  revision: v.string(),
});

export const guides = collection(
  'guides',
  v.object({ ...guideSummarySchema.entries, bodyMarkdown: v.string() }),
);

export type GuideSummary = v.InferOutput<typeof guideSummarySchema>;
export type Guide = RecordOf<typeof guides>;
