/** `activity/uid` holds this many of the latest entries, so that checking it is always one read. */
const MAX_ACTIVITY = 50;

export interface ActivityEntry {
  id: string;
  kind:
    'encouragedPrayer' | 'encouragedReflection' | 'request' | 'follower' | 'accepted' | 'takedown';
  actorId: string;
  actorName: string;
  createdAt: number;
  /** An encouragement taken back. It is hidden but remembered, so that giving it again tells no one twice. */
  withdrawn?: boolean;
}

/** Newest first. An entry replaces any other with its id. */
export function withEntry(entries: ActivityEntry[], entry: ActivityEntry) {
  return [entry, ...entries.filter(({ id }) => id !== entry.id)]
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, MAX_ACTIVITY);
}
