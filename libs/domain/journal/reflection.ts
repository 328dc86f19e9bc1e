import * as v from 'valibot';
import type { LocalDate } from '../localDate';
import { fromStored } from '../stored';
import { characterCount } from '../text';
import type { Revisions } from './revisions';

export const MAX_CHARACTERS = 5_000;
export const FREE_REFLECTIONS = 30;

export interface Reflection {
  id: string;
  userId: string;
  localDate: LocalDate;
  text: string;
  /** Random, so that nothing on a feed post leads to it. */
  photoKey: string | null;
  shared: boolean;
  /** When it was written, which may be long before it reached the server. */
  createdAt: number;
  updatedAt: number;
  revisions: Revisions;
}

export const reflectionTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.minLength(1, 'journal.invalid.empty'),
  v.check(text => characterCount(text) <= MAX_CHARACTERS, 'journal.invalid.tooLong'),
);

export function reflectionFromStored(id: string, data: object) {
  return fromStored<Reflection>({ revisions: [], ...data, id });
}

const descending = (a: string, b: string) => Number(a < b) - Number(a > b);

/** The journal's order, the same as its Firestore query's. */
export function newestFirst(a: Reflection, b: Reflection) {
  return (
    descending(a.localDate, b.localDate) || b.createdAt - a.createdAt || descending(a.id, b.id)
  );
}
