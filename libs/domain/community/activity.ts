import * as v from 'valibot';
import { collection, instant } from '../collection';

/** `activity/uid` holds this many of the latest entries, so that checking it is always one read. */
export const MAX_ACTIVITY = 50;

export const activityEntrySchema = v.object({
  id: v.string(),
  kind: v.picklist([
    'encouragedPrayer',
    'encouragedReflection',
    'request',
    'follower',
    'accepted',
    'takedown',
    'prayedForRequest',
    'requestTakedown',
  ]),
  actorId: v.string(),
  actorName: v.string(),
  createdAt: instant,
  /** An encouragement taken back. It is hidden but remembered, so that giving it again tells no one twice. */
  withdrawn: v.optional(v.boolean()),
});

export type ActivityEntry = v.InferOutput<typeof activityEntrySchema>;

/** Newest first, with only the first entry of each id. */
function latestOf(entries: ActivityEntry[]) {
  return entries
    .filter(({ id }, index) => entries.findIndex(other => other.id === id) === index)
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, MAX_ACTIVITY);
}

export const activities = collection(
  'activity',
  v.object({
    // Entries that arrive at the same moment are appended, and put in order here.
    entries: v.pipe(v.array(activityEntrySchema), v.transform(latestOf)),
    actorIds: v.array(v.string()),
  }),
);

/** An entry replaces any other with its id. */
export function withEntry(entries: ActivityEntry[], entry: ActivityEntry) {
  return latestOf([entry, ...entries]);
}
