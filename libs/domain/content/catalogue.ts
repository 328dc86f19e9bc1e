import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { guideSummarySchema } from './guide';
import { rotationSchema } from './quote';

/** It has one document. */
export const catalogues = collection(
  'catalogue',
  v.object({
    rotation: rotationSchema,
    /** In reading order. */
    guides: v.array(guideSummarySchema),
  }),
);

export const CATALOGUE_ID = 'content';

export type Catalogue = RecordOf<typeof catalogues>;
