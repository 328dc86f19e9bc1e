import * as v from 'valibot';
import { endpoint } from '../endpoint';
import { isRealDate, localDateSchema } from '../localDate';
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
export const EARLIEST_DATE = '2000-01-01';
// JSON spells a control character in six bytes.
const MAX_TEXT_BYTES = 6 * MAX_CHARACTERS;
const OTHER_FIELDS_BYTES = 3_000;

const id = v.pipe(idSchema, v.maxLength(64));
const createdAt = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const change = { id, revisions: v.pipe(v.array(id), v.minLength(1), v.maxLength(MAX_REVISIONS)) };
const photoRef = { reflectionId: id, photoKey: id };

/** Creates or edits. Refuses with `limit`, `futureDate`, `changedElsewhere` or `deleted`. */
export const saveReflection = endpoint<ChangeReceipt>()(
  'saveReflection',
  v.object({
    ...change,
    localDate: v.pipe(
      v.string(),
      v.isoDate(),
      v.check(date => date >= EARLIEST_DATE && isRealDate(date)),
    ),
    text: reflectionTextSchema,
    shared: v.boolean(),
    photoKey: v.nullable(id),
    createdAt,
  }),
  { maxBytes: MAX_TEXT_BYTES + OTHER_FIELDS_BYTES },
);

/** Refuses with `changedElsewhere` when it would delete words that the caller has not seen. */
export const deleteReflection = endpoint<ChangeReceipt>()('deleteReflection', v.object(change), {
  maxBytes: OTHER_FIELDS_BYTES,
});

export const MAX_LISTED = 1_000;
const LAST_TIMESTAMP = Date.UTC(9999, 11, 31);

/** The caller's reflections after one of them, newest first, for reading a long journal whole. */
export const listReflections = endpoint<Reflection[]>()(
  'listReflections',
  v.object({
    after: v.object({
      localDate: localDateSchema,
      createdAt: v.pipe(createdAt, v.maxValue(LAST_TIMESTAMP)),
      id,
    }),
    limit: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_LISTED)),
  }),
  { callable: 'upload', perMinute: 20 },
);

/** Takes base64. Refuses with `noPhoto` unless one of the caller's reflections holds the key. */
export const putPhoto = endpoint<ChangeReceipt>()(
  'putPhoto',
  v.object({ ...photoRef, jpeg: v.string() }),
  {
    callable: 'upload',
    maxBytes: PHOTO_MAX_BASE64 + OTHER_FIELDS_BYTES,
    perMinute: 20,
  },
);

export const getPhotoUrl = endpoint<{ url: string }>()('getPhotoUrl', v.object(photoRef), {
  perMinute: 120,
});

export const MAX_PHOTO_URLS = 10;

/** For an export. A photo that is not the caller's, or is gone, gets null. */
export const getPhotoUrls = endpoint<(string | null)[]>()(
  'getPhotoUrls',
  v.pipe(v.array(v.object(photoRef)), v.maxLength(MAX_PHOTO_URLS)),
  { perMinute: 120 },
);
