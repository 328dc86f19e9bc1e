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
    /** Written by the server alone. Read it through `storedPhotoOf`. */
    storedPhotoKey: v.nullish(v.string()),
    shared: v.boolean(),
    /** When it was written, which may be long before it reached the server. */
    createdAt: instant,
    updatedAt: instant,
    revisions: v.optional(v.array(v.string()), []),
  }),
);

export type Reflection = RecordOf<typeof reflections>;

type PhotoKeys = Pick<Reflection, 'photoKey' | 'storedPhotoKey'>;

/** The photo that the store holds: the earlier one, or none, until `photoKey` has been uploaded. */
export function storedPhotoOf({ photoKey, storedPhotoKey = photoKey }: PhotoKeys) {
  return storedPhotoKey;
}

/** The photos that the store may keep for it. */
export function photoKeysOf(reflection: PhotoKeys | null) {
  const keys = reflection ? [reflection.photoKey, storedPhotoOf(reflection)] : [];
  return [...new Set(keys)].flatMap(key => key ?? []);
}

// U+2800 is the empty braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const hasVisibleText = (text: string) => VISIBLE.test(text);

export const reflectionTextSchema = v.pipe(
  v.string(),
  v.transform(toWellFormed),
  v.trim(),
  v.check(hasVisibleText, 'journal.invalid.empty'),
  v.check(text => characterCount(text) <= MAX_CHARACTERS, 'journal.invalid.tooLong'),
);

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

/** The journal's order, the same as its Firestore query's. */
export function newestFirst(a: Reflection, b: Reflection) {
  return (
    descending(a.localDate, b.localDate) || b.createdAt - a.createdAt || descending(a.id, b.id)
  );
}
