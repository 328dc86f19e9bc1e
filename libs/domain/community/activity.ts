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
  ]),
  actorId: v.string(),
  actorName: v.string(),
  createdAt: instant,
  /** An encouragement taken back. It is hidden but remembered, so that giving it again tells no one twice. */
  withdrawn: v.optional(v.boolean()),
});

export type ActivityEntry = v.InferOutput<typeof activityEntrySchema>;

export const activities = collection(
  'activity',
  v.object({ entries: v.array(activityEntrySchema), actorIds: v.array(v.string()) }),
);

/** Newest first. An entry replaces any other with its id. */
export function withEntry(entries: ActivityEntry[], entry: ActivityEntry) {
  return [entry, ...entries.filter(({ id }) => id !== entry.id)]
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, MAX_ACTIVITY);
}
