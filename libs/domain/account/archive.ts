import type { Draft } from '../journal/draft';
import type { Reflection } from '../journal/reflection';
import type { Member } from '../member';
import type { PrayerLog } from '../prayerLog';

const ARCHIVE_FORMAT = 1;

type Log = Pick<PrayerLog, 'localDate' | 'kind' | 'heldAt'>;

interface Holdings {
  member: Member;
  /** Of two for one date, the later in the list counts. */
  logs: Log[];
  reflections: Reflection[];
  drafts: Draft[];
  /** The fields that other features add. */
  others: Record<string, unknown>;
}

const iso = (instant: number) => new Date(instant).toISOString();

const byDate = (a: Log | Reflection, b: Log | Reflection) =>
  Number(a.localDate > b.localDate) - Number(a.localDate < b.localDate);

/** What a member takes with them, oldest first. docs/data.md describes the fields. */
export function archiveOf({ member, logs, reflections, drafts, others }: Holdings, now: number) {
  const { displayName, tradition, timeZone } = member;
  return {
    format: ARCHIVE_FORMAT,
    exportedAt: iso(now),
    member: { displayName, tradition, timeZone, joinedAt: iso(member.createdAt) },
    logs: [...new Map(logs.map(log => [log.localDate, log])).values()]
      .sort(byDate)
      .map(({ localDate, kind, heldAt }) => ({
        date: localDate,
        kind,
        heldAt: heldAt ? iso(heldAt) : null,
      })),
    reflections: [...reflections]
      .sort((a, b) => byDate(a, b) || a.createdAt - b.createdAt)
      .map(({ localDate, text, shared, photoKey, createdAt, updatedAt }) => ({
        date: localDate,
        text,
        shared,
        hasPhoto: photoKey !== null,
        createdAt: iso(createdAt),
        updatedAt: iso(updatedAt),
      })),
    drafts: drafts.map(({ localDate, text }) => ({ date: localDate, text })),
    ...others,
  };
}

export type Archive = ReturnType<typeof archiveOf>;
