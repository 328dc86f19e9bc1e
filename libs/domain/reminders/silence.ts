import { addDays, localDateAt } from '../localDate';
import { isWholeRestDay, type RestCalendar } from '../rest/restDays';
import { sabbathsBetween, type SabbathCircumstances } from '../schedule/sabbath';

export interface SilenceWishes {
  rest: RestCalendar;
  /** The profile's zone says which day it is. */
  memberZone: string;
  /** Null for a member who keeps no silence on Shabbat and festivals. */
  sabbath: SabbathCircumstances | null;
}

/** When the phone must not notify, from now for some days. */
export function silenceFrom({ rest, memberZone, sabbath }: SilenceWishes, now: number, days = 0) {
  const today = localDateAt(now, memberZone);
  // The place's date need not be the member's, and a span starts on its eve.
  const spans = sabbath
    ? sabbathsBetween(addDays(today, -2), addDays(today, days + 2), sabbath)
    : [];
  // Candle lighting and nightfall themselves can be announced.
  const sabbathAt = (at: number) => spans.find(({ from, until }) => from < at && at < until);
  const isRestAt = (at: number) =>
    rest.length > 0 && isWholeRestDay(rest, localDateAt(at, memberZone));
  return { sabbathAt, isSilentAt: (at: number) => isRestAt(at) || sabbathAt(at) !== undefined };
}

export type Silence = ReturnType<typeof silenceFrom>;
