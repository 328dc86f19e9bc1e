import * as v from 'valibot';
import { chosenAtSchema } from '../choices';
import { collection, type RecordOf } from '../collection';

export const QUOTE_CHOICES = ['all', 'mine', 'none'] as const;

const choiceSchema = v.picklist(QUOTE_CHOICES);

// A flag each, so that changes from two phones add up. The rules cannot check a map's values.
const flagsSchema = v.record(v.string(), v.fallback(v.boolean(), false));

export const bookmarkChangesSchema = v.partial(
  v.object({ quotesFrom: choiceSchema, favourites: flagsSchema, finishedDays: flagsSchema }),
);

/** By uid. It holds ids and never text, so nothing paid for outlasts Premium here. */
export const bookmarks = collection(
  'bookmarks',
  v.object({
    quotesFrom: v.optional(choiceSchema, 'all'),
    /** By quote id. */
    favourites: v.optional(flagsSchema, {}),
    /** By the id of a course's day. */
    finishedDays: v.optional(flagsSchema, {}),
    chosenAt: chosenAtSchema,
    /** Rises with every write. */
    changedAt: v.optional(v.number(), 0),
  }),
);

export type Bookmarks = RecordOf<typeof bookmarks>;
