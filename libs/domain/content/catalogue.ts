import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { courseSchema } from './course';
import { guideSummarySchema } from './guide';
import { rotationSchema } from './quote';

/** One document a language, which lists in English whatever that language lacks. */
export const catalogues = collection(
  'catalogue',
  v.object({
    rotation: rotationSchema,
    /** In reading order. */
    guides: v.array(guideSummarySchema),
    courses: v.optional(v.array(courseSchema), []),
  }),
);

export const CATALOGUE_ID = 'content';

export type Catalogue = RecordOf<typeof catalogues>;

/** Finds a guide, or a day of a course. */
export const summaryIn = (catalogue: Catalogue | null, id: string) =>
  catalogue?.guides.concat(...catalogue.courses.map(course => course.days)).find(guide => guide.id === id);
