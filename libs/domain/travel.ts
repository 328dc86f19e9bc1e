import { logOn, type History } from './history';
import { addDays, localDateAt, utcOffsetMinutesAt, type LocalDate } from './localDate';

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
): ZoneOffer | null {
  if (utcOffsetMinutesAt(now, from) === utcOffsetMinutesAt(now, to)) {
    return null;
  }
  const arrival = localDateAt(now, to);
  let date = localDateAt(now, from);
  while (date < arrival && logOn(history, date)) {
    date = addDays(date, 1);
  }
  return { from, to, skips: date < arrival ? date : null };
}

/** "America/New_York" reads as "New York". */
export function zoneCity(timeZone: string) {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
