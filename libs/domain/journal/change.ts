import * as v from 'valibot';
import { localDateAt } from '../localDate';
import { newestFirst, reflections, type Reflection } from './reflection';

/** What waits in the outbox for one reflection. A later change takes an earlier one's place. */
export const changeSchema = v.object({
  /** An `unshare` is a save with no new words, so a refusal has none to give back. */
  kind: v.picklist(['save', 'unshare', 'delete']),
  reflection: reflections.schema,
  /** Whether its photo is still only on this phone. */
  newPhoto: v.boolean(),
  /** Whether the server had it, and the feed may have. A restart leaves only the newest page to tell by. */
  wasSaved: v.boolean(),
  wasShared: v.boolean(),
});

export type Change = v.InferOutput<typeof changeSchema>;

export const leavesFeed = ({ kind, reflection, wasShared }: Change) =>
  wasShared && (kind === 'delete' || !reflection.shared);

/** A new reflection as it would be had it been written `shift` milliseconds later. */
export function redated(
  change: Change,
  shift: number,
  timeZone: string,
  checkedAt: number,
): Change {
  const { reflection } = change;
  const createdAt = reflection.createdAt + shift;
  const trueDate = localDateAt(createdAt, timeZone);
  const wasForToday = reflection.localDate === localDateAt(reflection.createdAt, timeZone);
  const localDate =
    wasForToday || reflection.localDate > trueDate ? trueDate : reflection.localDate;
  // Only its edit was misdated if the shift would move its first save back past the clock's last check.
  const wasDatedRight =
    createdAt < checkedAt && reflection.createdAt <= reflection.updatedAt + shift;
  return change.wasSaved || wasDatedRight
    ? change
    : { ...change, reflection: { ...reflection, createdAt, localDate } };
}

/** The journal as it will be once the changes have been sent. */
export function withUnsent(saved: Reflection[], changes: Change[]) {
  if (changes.length === 0) {
    return saved;
  }
  const changed = new Set(changes.map(({ reflection }) => reflection.id));
  return [
    ...saved.filter(({ id }) => !changed.has(id)),
    ...changes.filter(({ kind }) => kind !== 'delete').map(({ reflection }) => reflection),
  ].sort(newestFirst);
}
