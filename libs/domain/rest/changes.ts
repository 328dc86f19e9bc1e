import * as v from 'valibot';
import { localDateSchema } from '../localDate';

const sabbathCalendarSchema = v.picklist(['israel', 'diaspora']);

export type SabbathCalendar = v.InferOutput<typeof sabbathCalendarSchema>;

const dated = { from: localDateSchema, madeAt: v.number() };

/** One choice, which holds from its date until the next of its kind. Earlier dates keep theirs. */
export const restChangeSchema = v.variant('kind', [
  /** 0 is Sunday. */
  v.object({ ...dated, kind: v.literal('weekly'), weekdays: v.array(v.number()) }),
  /** Null lasts until the member resumes, and 0 is resuming. */
  v.object({ ...dated, kind: v.literal('pause'), days: v.nullable(v.number()) }),
  /** Shabbat and the festivals. The calendar is recorded, so that a move does not change the past. */
  v.object({ ...dated, kind: v.literal('sabbath'), calendar: v.nullable(sabbathCalendarSchema) }),
]);

export type RestChange = v.InferOutput<typeof restChangeSchema>;

/** Whether `change` leaves no date for `other` to decide. A change covers itself. */
export const covers = (change: RestChange, other: RestChange) =>
  change.kind === other.kind && change.from <= other.from && change.madeAt >= other.madeAt;

/** Adds a change, in date order. The result is the same whichever device's change comes first. */
export function withRestChange(changes: RestChange[], change: RestChange) {
  if (changes.some(other => covers(other, change))) {
    return changes;
  }
  return [...changes.filter(other => !covers(change, other)), change].sort(
    (a, b) => Date.parse(a.from) - Date.parse(b.from) || a.madeAt - b.madeAt,
  );
}
