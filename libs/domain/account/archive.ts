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
  /** Where each photo lies in the zip, by its key. One that could not be fetched is absent. */
  photoPaths: Map<string | null, string>;
  /** The fields that other features add. */
  others: Record<string, unknown>;
}

const iso = (instant: number) => new Date(instant).toISOString();

const byDate = (a: Log | Reflection, b: Log | Reflection) =>
  Number(a.localDate > b.localDate) - Number(a.localDate < b.localDate);

/** What a member takes with them, oldest first. docs/data.md describes the fields. */
export function archiveOf(
  { member, logs, reflections, drafts, photoPaths, others }: Holdings,
  now: number,
) {
  const { displayName, tradition, timeZone } = member;
  const photoFields = (key: string | null) => ({
    hasPhoto: key !== null,
    photo: photoPaths.get(key) ?? null,
  });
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
      .map(({ localDate, text, shared, photoKey, storedPhotoKey, createdAt, updatedAt }) => ({
        date: localDate,
        text,
        shared,
        ...photoFields(photoKey),
        ...(storedPhotoKey &&
          storedPhotoKey !== photoKey && { earlierPhoto: photoPaths.get(storedPhotoKey) }),
        createdAt: iso(createdAt),
        updatedAt: iso(updatedAt),
      })),
    drafts: drafts.map(({ localDate, text, photoKey }) => ({
      date: localDate,
      text,
      ...photoFields(photoKey),
    })),
    ...others,
  };
}

export type Archive = ReturnType<typeof archiveOf>;
