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
  /** Ends its sharing with every group, also one that the phone has not heard of. */
  withdrawn: v.exactOptional(v.literal(true)),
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

const MOST_FORMER_GROUPS = 20;

const sharingPath = (groupId: string) => `sharing.${groupId}`;

/** A phone can name any group, so only the latest stamps of those that the author is not in stay. */
function withoutOldestGroups(chosenAt: PrayerRequest['chosenAt'], memberOf: string[]) {
  const own = memberOf.map(sharingPath);
  const stamps = Object.entries(chosenAt);
  const oldest = stamps
    .filter(([path]) => path.startsWith(sharingPath('')) && !own.includes(path))
    .sort(([, a], [, b]) => b - a)
    .slice(MOST_FORMER_GROUPS);
  return Object.fromEntries(stamps.filter(stamp => !oldest.includes(stamp)));
}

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
  const savedAt = (path: string) => lastChosenAt(saved.chosenAt, [path], now);
  const edits = pickPaths(change.edits, path => madeAt(path) > savedAt(path));
  if (saved.deleted || edits.deleted) {
    return { ...saved, text: '', answer: null, groupIds: [], chosenAt: {}, deleted: true };
  }

  const { text = saved.text, answer = saved.answer, sharing = {} } = edits;
  const stamps = Object.fromEntries(pathsOf(edits).map(path => [path, madeAt(path)]));
  const chosenAt = (path: string) => stamps[path] ?? savedAt(path);
  const isWanted = (id: string) =>
    sharing[id] === undefined && !edits.withdrawn
      ? saved.groupIds.includes(id)
      : (sharing[id] ?? saved.groupIds.includes(id)) &&
        chosenAt(sharingPath(id)) > chosenAt('withdrawn');
  const wanted = memberOf.filter(id => isWanted(id) && !saved.removedFrom.includes(id));
  const isShared = wanted.length > 0 && !saved.takenDown && isFitToShare({ text, answer });
  const groupIds = isShared ? wanted : [];
  const isNews =
    groupIds.some(id => !saved.groupIds.includes(id)) || (answer !== null && saved.answer === null);
  return {
    ...saved,
    text,
    answer,
    groupIds,
    postedAt: isNews ? now : saved.postedAt,
    chosenAt: withoutOldestGroups({ ...saved.chosenAt, ...stamps }, memberOf),
  };
}
