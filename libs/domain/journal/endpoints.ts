import * as z from 'zod/mini';
import { endpoint } from '../endpoint';
import { idSchema } from '../text';
import { PHOTO_MAX_BASE64 } from './photo';
import { MAX_CHARACTERS, reflectionTextSchema, type Reflection } from './reflection';
import { MAX_REVISIONS } from './revisions';
import type { JournalSummary } from './summary';

/** How things stand after a save or a delete. */
export interface ChangeReceipt {
  /** Null once it is deleted. */
  reflection: Reflection | null;
  summary: JournalSummary;
  /** The summary's version just before. A phone that held this one has missed nothing. */
  previousVersion: number;
}

// Bounds the summary, which holds a number for each month.
const EARLIEST_DATE = '2000-01-01';
// JSON spells a control character in six bytes.
const MAX_TEXT_BYTES = 6 * MAX_CHARACTERS;
const OTHER_FIELDS_BYTES = 3_000;

const id = idSchema.check(z.maxLength(64));
const change = { id, revisions: z.array(id).check(z.minLength(1), z.maxLength(MAX_REVISIONS)) };
const photoRef = { reflectionId: id, photoKey: id };

/** Creates or edits. Refuses with `limit`, `futureDate`, `changedElsewhere` or `deleted`. */
export const saveReflection = endpoint<ChangeReceipt>()(
  'saveReflection',
  z.object({
    ...change,
    localDate: z.iso.date().check(z.refine(date => date >= EARLIEST_DATE)),
    text: reflectionTextSchema,
    shared: z.boolean(),
    photoKey: z.nullable(id),
    createdAt: z.int().check(z.nonnegative()),
  }),
  { maxBytes: MAX_TEXT_BYTES + OTHER_FIELDS_BYTES },
);

/** Refuses with `changedElsewhere` when it would delete words that the caller has not seen. */
export const deleteReflection = endpoint<ChangeReceipt>()('deleteReflection', z.object(change), {
  maxBytes: OTHER_FIELDS_BYTES,
});

/** Takes base64. Refuses with `noPhoto` unless one of the caller's reflections holds the key. */
export const putPhoto = endpoint()('putPhoto', z.object({ ...photoRef, jpeg: z.string() }), {
  maxBytes: PHOTO_MAX_BASE64 + OTHER_FIELDS_BYTES,
  perMinute: 20,
});

export const getPhotoUrl = endpoint<{ url: string }>()('getPhotoUrl', z.object(photoRef), {
  perMinute: 120,
});
