import * as v from 'valibot';
import { guideSummarySchema } from './guide';

export const COURSE_DAYS = 7;

/** Each day is stored, locked and saved as a guide is. */
export const courseSchema = v.object({
  ...v.pick(guideSummarySchema, ['id', 'tradition', 'language', 'title', 'summary']).entries,
  days: v.array(guideSummarySchema),
});

export type Course = v.InferOutput<typeof courseSchema>;
