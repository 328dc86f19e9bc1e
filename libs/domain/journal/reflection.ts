import * as v from 'valibot';
import { collection, instant, type RecordOf } from '../collection';
import { localDateSchema } from '../localDate';
import { characterCount, toWellFormed } from '../text';

export const MAX_CHARACTERS = 5_000;
export const FREE_REFLECTIONS = 30;

export const reflections = collection(
  'reflections',
  v.object({
    id: v.string(),
    userId: v.string(),
    localDate: localDateSchema,
    text: v.string(),
    /** Random, so that nothing on a feed post leads to it. */
    photoKey: v.nullable(v.string()),
    shared: v.boolean(),
    /** When it was written, which may be long before it reached the server. */
    createdAt: instant,
    updatedAt: instant,
    revisions: v.optional(v.array(v.string()), []),
  }),
);

export type Reflection = RecordOf<typeof reflections>;

export const reflectionTextSchema = v.pipe(
  v.string(),
  v.transform(toWellFormed),
  v.trim(),
  v.minLength(1, 'journal.invalid.empty'),
  v.check(text => characterCount(text) <= MAX_CHARACTERS, 'journal.invalid.tooLong'),
);

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

/** The journal's order, the same as its Firestore query's. */
export function newestFirst(a: Reflection, b: Reflection) {
  return (
    descending(a.localDate, b.localDate) || b.createdAt - a.createdAt || descending(a.id, b.id)
  );
}
