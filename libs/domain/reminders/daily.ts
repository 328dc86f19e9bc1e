import { logOn, type History } from '../history';
import {
  DAY_MS,
  MINUTE_MS,
  utcOffsetMinutesAt,
  wallClockAt,
  weekdayOf,
  type LocalDate,
} from '../localDate';
import type { DailyTime } from './settings';
import type { Silence } from './silence';

/** Time for Maariv and Havdalah to come first. */
const AFTER_SABBATH_MS = 20 * MINUTE_MS;

export interface DailyWishes {
  times: DailyTime[];
  /** The reminder rings by the clock in the member's hand. */
  phoneZone: string;
  /** Their profile's zone says which day it is about. */
  memberZone: string;
  history: History;
}

export interface DailyReminder {
  kind: 'daily';
  at: number;
  expiresAt: number;
  afterSabbath: boolean;
}

/** A time that the clocks skip comes as much later, and one that they repeat comes the first time round. */
function instantOf(date: LocalDate, time: string, timeZone: string) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const offsetAt = (instant: number) => utcOffsetMinutesAt(instant, timeZone) * MINUTE_MS;
  const [before, after] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
  const fits = (offset: number) => offsetAt(wall - offset) === offset;
  return wall - (before === after || fits(before) || !fits(after) ? before : after);
}

/** The reminder that is due at an instant. On a Sabbath it waits for nightfall, if the day lasts that long. */
function reminderFor(due: number, wishes: DailyWishes, silence: Silence): DailyReminder[] {
  const wallClock = wallClockAt(due, wishes.memberZone);
  const midnight = due + DAY_MS - (wallClock.valueOf() % DAY_MS);
  const nightfall = silence.sabbathAt(due)?.until;
  const choices = nightfall ? [nightfall + AFTER_SABBATH_MS, nightfall] : [due];
  const at = choices.find(choice => choice < midnight && !silence.isSilentAt(choice));
  return at && logOn(wishes.history, wallClock.format('YYYY-MM-DD')) !== 'prayed'
    ? [{ kind: 'daily', at, expiresAt: midnight, afterSabbath: at !== due }]
    : [];
}

/** The reminders of one date on the phone's calendar. */
export function dailyRemindersOn(date: LocalDate, wishes: DailyWishes, silence: Silence) {
  const weekday = weekdayOf(date);
  const times = new Set(
    wishes.times.flatMap(time => (time.weekdays.includes(weekday) ? time.at : [])),
  );
  const reminders = [...times]
    .sort()
    .flatMap(time => reminderFor(instantOf(date, time, wishes.phoneZone), wishes, silence));
  // Only one follows a Sabbath, and none if another is due that night anyway.
  return reminders.filter(reminder => !reminder.afterSabbath || reminder === reminders.at(-1));
}
