import { logOn, type History } from './history';
import { addDays, localDateAt, MINUTE_MS, utcOffsetMinutesAt, type LocalDate } from './localDate';
import type { Member } from './member';
import { holdAt, type Hold } from './prayerLog';

type Whereabouts = Pick<Member, 'timeZone' | 'zoneChangedOn'>;

/** The member's date. Picking a zone further west reopens an ended date only if the phone is on that date too. */
export function memberDateAt(
  instant: number,
  { timeZone, zoneChangedOn }: Whereabouts,
  phoneZone: string,
) {
  const date = localDateAt(instant, timeZone);
  if (!zoneChangedOn || date >= zoneChangedOn) {
    return date;
  }
  const [, middle = date] = [date, localDateAt(instant, phoneZone), zoneChangedOn].sort();
  return middle;
}

export function memberHoldAt(instant: number, member: Whereabouts, phoneZone: string): Hold {
  const hold = holdAt(instant, member.timeZone);
  const localDate = memberDateAt(instant, member, phoneZone);
  // The rules want an offset that agrees with the date: here, the first at which it has begun.
  const utcOffsetMinutes = Math.ceil((Date.parse(localDate) - instant) / MINUTE_MS);
  return localDate === hold.localDate ? hold : { ...hold, localDate, utcOffsetMinutes };
}

export interface ZoneOffer {
  from: string;
  to: string;
  /** The unmarked date that switching now would jump over, if any. */
  skips: LocalDate | null;
}

/** What to offer when the phone keeps another time than the profile's zone. */
export function zoneOffer(
  history: History,
  now: number,
  from: string,
  to: string,
  today = localDateAt(now, from),
): ZoneOffer | null {
  if (utcOffsetMinutesAt(now, from) === utcOffsetMinutesAt(now, to)) {
    return null;
  }
  const arrival = localDateAt(now, to);
  let date = today;
  while (date < arrival && logOn(history, date)) {
    date = addDays(date, 1);
  }
  return { from, to, skips: date < arrival ? date : null };
}

/** "America/New_York" reads as "New York". */
export function zoneCity(timeZone: string) {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
