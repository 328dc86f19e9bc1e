import * as v from 'valibot';
import { lastChosenAt, pathsOf, pickPaths } from '../choices';
import { idSchema } from '../text';
import type { PrayerRequest } from './request';
import { isFitToShare, noteSchema, requestTextSchema } from './words';

const editsSchema = v.object({
  text: v.exactOptional(requestTextSchema),
  answer: v.exactOptional(v.nullable(noteSchema)),
  /** By group: whether it is shared there. */
  sharing: v.exactOptional(v.record(idSchema, v.boolean())),
  deleted: v.exactOptional(v.literal(true)),
});

export type RequestEdits = v.InferOutput<typeof editsSchema>;

/** What one phone changed in a request, and when it changed each part. */
export const requestChangeSchema = v.object({
  // It becomes an object's key, and a part of other ids.
  id: v.pipe(v.string(), v.uuid()),
  createdAt: v.pipe(v.number(), v.minValue(0)),
  edits: editsSchema,
  chosenAt: v.record(v.string(), v.number()),
});

export type RequestChange = v.InferOutput<typeof requestChangeSchema>;

/**
 * The later choice wins part by part, so words edited on one phone cannot share again what
 * another withdrew. `memberOf` is the author's groups.
 */
export function withChange(
  saved: PrayerRequest,
  change: RequestChange,
  memberOf: string[],
  now: number,
): PrayerRequest {
  const madeAt = (path: string) => change.chosenAt[path] ?? 0;
  const edits = pickPaths(
    change.edits,
    path => madeAt(path) > lastChosenAt(saved.chosenAt, [path], now),
  );
  if (saved.deleted || edits.deleted) {
    return { ...saved, text: '', answer: null, groupIds: [], chosenAt: {}, deleted: true };
  }

  const { text = saved.text, answer = saved.answer } = edits;
  const sharing = pickPaths(edits.sharing ?? {}, groupId => memberOf.includes(groupId));
  const wanted = memberOf.filter(
    id => (sharing[id] ?? saved.groupIds.includes(id)) && !saved.removedFrom.includes(id),
  );
  const isShared = wanted.length > 0 && !saved.takenDown && isFitToShare({ text, answer });
  const groupIds = isShared ? wanted : [];
  const isNews =
    groupIds.some(id => !saved.groupIds.includes(id)) || (answer !== null && saved.answer === null);
  const stamps = pathsOf({ ...edits, sharing }).map(path => [path, madeAt(path)]);
  return {
    ...saved,
    text,
    answer,
    groupIds,
    postedAt: isNews ? now : saved.postedAt,
    chosenAt: { ...saved.chosenAt, ...Object.fromEntries(stamps) },
  };
}
