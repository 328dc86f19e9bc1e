// When a country changes its clocks, phones and the server get the new zone data at different times.
// The member lives by their phone's midnight, so the server keeps to it.
import { endOfDate, localDateAt, MINUTE_MS, utcOffsetMinutesAt, type LocalDate } from './localDate';
import type { Member } from './member';
import type { Hold } from './prayerLog';

export type MemberZone = Pick<Member, 'timeZone' | 'zoneDrift'>;

/** What a hold shows about its phone's zone data. Any other difference than an hour comes from travel. */
export function zoneDriftOf(
  { heldAt, utcOffsetMinutes }: Omit<Hold, 'localDate'>,
  timeZone: string,
) {
  const minutes = utcOffsetMinutes - utcOffsetMinutesAt(heldAt, timeZone);
  return Math.abs(minutes) === 60 ? { timeZone, minutes } : null;
}

const driftMs = ({ timeZone, zoneDrift }: MemberZone) =>
  zoneDrift?.timeZone === timeZone ? zoneDrift.minutes * MINUTE_MS : 0;

/** The date that the member's phone shows at an instant. */
export const dateFor = (member: MemberZone, instant: number) =>
  localDateAt(instant + driftMs(member), member.timeZone);

/** The instant at which a date ends on the member's phone. */
export const midnightFor = (member: MemberZone, date: LocalDate) =>
  endOfDate(date, member.timeZone) - driftMs(member);
