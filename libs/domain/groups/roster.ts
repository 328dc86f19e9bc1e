import * as v from 'valibot';
import { instant } from '../collection';
import { lastDateOf, type History } from '../history';
import { addDays } from '../localDate';
import type { Member } from '../member';
import { streakOf } from '../streak';
import { foldText } from '../text';
import { midnightFor, type MemberZone } from '../zoneDrift';

/**
 * What a group knows of one member: their progress, or only their name. The two instants are that
 * member's own midnights, so an entry turns over with no write, and names no time zone.
 */
export const rosterEntrySchema = v.union([
  v.object({
    displayName: v.string(),
    streak: v.number(),
    prayedUntil: instant,
    streakUntil: instant,
  }),
  v.object({ displayName: v.string() }),
]);

type RosterEntry = v.InferOutput<typeof rosterEntrySchema>;
type Roster = Record<string, RosterEntry>;

export function withoutProgressOf(uids: Set<string>, roster: Roster): Roster {
  return Object.fromEntries(
    Object.entries(roster).map(([uid, entry]) => [
      uid,
      uids.has(uid) ? { displayName: entry.displayName } : entry,
    ]),
  );
}

export function rosterEntryOf(
  { displayName, ...zone }: Pick<Member, 'displayName'> & MemberZone,
  history: History,
): RosterEntry {
  const lastDate = lastDateOf(history);
  if (!lastDate) {
    return { displayName, streak: 0, prayedUntil: 0, streakUntil: 0 };
  }
  return {
    displayName,
    streak: streakOf(history, lastDate).current,
    prayedUntil: midnightFor(zone, lastDate),
    streakUntil: midnightFor(zone, addDays(lastDate, 1)),
  };
}

const STATUS_ORDER = ['prayedToday', 'notYet', 'hidden', 'blocked'] as const;

export interface GroupMember {
  uid: string;
  displayName: string;
  status: (typeof STATUS_ORDER)[number];
  streak: number;
}

function progressAt(entry: RosterEntry, now: number) {
  if (!('streak' in entry)) {
    return { status: 'hidden', streak: 0 } as const;
  }
  return {
    status: now < entry.prayedUntil ? 'prayedToday' : 'notYet',
    streak: now < entry.streakUntil ? entry.streak : 0,
  } as const;
}

const BLOCKED = { status: 'blocked', streak: 0 } as const;

/** The roster as one reader sees it now: those who have prayed first, then by streak and name. */
export function membersAt(roster: Roster, now: number, blockedIds: string[]): GroupMember[] {
  return Object.entries(roster)
    .map(([uid, entry]) => ({
      uid,
      displayName: entry.displayName,
      sortName: `${foldText(entry.displayName)}\n${uid}`,
      ...(blockedIds.includes(uid) ? BLOCKED : progressAt(entry, now)),
    }))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        b.streak - a.streak ||
        (a.sortName < b.sortName ? -1 : 1),
    );
}

export const showsProgress = ({ status }: GroupMember) =>
  status === 'prayedToday' || status === 'notYet';

/** Counts only those whose progress shows, or the figures would tell what a row hides. */
export function tallyOf(members: GroupMember[]) {
  return {
    prayed: members.filter(member => member.status === 'prayedToday').length,
    total: members.filter(showsProgress).length,
  };
}
