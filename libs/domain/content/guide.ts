import * as v from 'valibot';
import { collection, orNull, type RecordOf } from '../collection';
import { traditionSchema } from '../member';
import { languageSchema } from './language';

export const GUIDE_KINDS = ['beginner', 'experienced', 'prayers'] as const;

/** What every member may know of a guide, locked or not. */
export const guideSummarySchema = v.object({
  id: v.string(),
  tradition: traditionSchema,
  /** `day` is one day of a course. */
  kind: v.picklist([...GUIDE_KINDS, 'day']),
  language: languageSchema,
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
  v.object({ ...guideSummarySchema.entries, bodyMarkdown: v.string(),
/** The editions against which its recited words were checked. */
credits: v.optional(v.array(v.string()), []),
/** What a course's day asks for the journal. */
question: orNull(v.string()) }),
);

export type GuideSummary = v.InferOutput<typeof guideSummarySchema>;
export type Guide = RecordOf<typeof guides>;
