import * as v from 'valibot';
import { instant } from '../collection';
import { lastDateOf, type History } from '../history';
import { addDays, endOfDate } from '../localDate';
import type { Member } from '../member';
import { streakOf } from '../streak';
import { foldText } from '../text';

/**
 * What a group knows of one member. The two instants are that member's own midnights,
 * so an entry turns over with no write, and names no time zone.
 */
export const rosterEntrySchema = v.object({
  displayName: v.string(),
  streak: v.number(),
  prayedUntil: instant,
  streakUntil: instant,
});

type RosterEntry = v.InferOutput<typeof rosterEntrySchema>;

export function rosterEntryOf(
  { displayName, timeZone }: Pick<Member, 'displayName' | 'timeZone'>,
  history: History,
): RosterEntry {
  const lastDate = lastDateOf(history);
  if (!lastDate) {
    return { displayName, streak: 0, prayedUntil: 0, streakUntil: 0 };
  }
  return {
    displayName,
    streak: streakOf(history, lastDate).current,
    prayedUntil: endOfDate(lastDate, timeZone),
    streakUntil: endOfDate(addDays(lastDate, 1), timeZone),
  };
}

const STATUS_ORDER = ['prayedToday', 'notYet', 'blocked'] as const;

export interface GroupMember {
  uid: string;
  displayName: string;
  status: (typeof STATUS_ORDER)[number];
  streak: number;
}

function progressAt(entry: RosterEntry, now: number) {
  return {
    status: now < entry.prayedUntil ? 'prayedToday' : 'notYet',
    streak: now < entry.streakUntil ? entry.streak : 0,
  } as const;
}

const HIDDEN_PROGRESS = { status: 'blocked', streak: 0 } as const;

/** The roster as one reader sees it now: those who have prayed first, then by streak and name. */
export function membersAt(
  roster: Record<string, RosterEntry>,
  now: number,
  blockedIds: string[],
): GroupMember[] {
  return Object.entries(roster)
    .map(([uid, entry]) => ({
      uid,
      displayName: entry.displayName,
      sortName: foldText(entry.displayName) + uid,
      ...(blockedIds.includes(uid) ? HIDDEN_PROGRESS : progressAt(entry, now)),
    }))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        b.streak - a.streak ||
        (a.sortName < b.sortName ? -1 : 1),
    );
}

/** Blocked people are left out of both figures, or the count would tell what their row hides. */
export function tallyOf(members: GroupMember[]) {
  return {
    prayed: members.filter(member => member.status === 'prayedToday').length,
    total: members.filter(member => member.status !== 'blocked').length,
  };
}
