import { logOn, type History } from '../history';
import {
  addDays,
  DAY_MS,
  localDateAt,
  MINUTE_MS,
  utcOffsetMinutesAt,
  type LocalDate,
} from '../localDate';
import { momentsOf, prayerTimesOn } from '../prayerTimes';
import type { Calculation, Prayer } from './calculation';
import type { Place } from './place';

/** iOS keeps no more than this many waiting. */
export const MOST_REMINDERS = 64;
/** Prayer alerts never squeeze the daily reminder below this many days. */
const FEWEST_DAILY = 14;

export type ReminderKind = 'daily' | 'prayer';

interface PlannedReminder {
  id: string;
  at: number;
  /** Null for the daily reminder. */
  prayer: Prayer | null;
}

export interface ReminderWishes {
  remindAt: string | null;
  /** The reminder rings by the clock in the member's hand. */
  phoneZone: string;
  /** Their profile's zone says which day it is about. */
  memberZone: string;
  history: History;
  alerts: Prayer[];
  place: Place | null;
  calculation: Calculation;
}

/** A time that the clocks skip comes as much later, and one that they repeat comes the first time round. */
function instantOf(date: LocalDate, time: string, timeZone: string) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const offsetAt = (instant: number) => utcOffsetMinutesAt(instant, timeZone) * MINUTE_MS;
  const [before, after] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
  const fits = (offset: number) => offsetAt(wall - offset) === offset;
  return wall - (before === after || fits(before) || !fits(after) ? before : after);
}

function dailyReminders(wishes: ReminderWishes, now: number, count: number) {
  const { remindAt, phoneZone, memberZone, history } = wishes;
  const planned: PlannedReminder[] = [];
  let date = localDateAt(now, phoneZone);
  for (; remindAt && planned.length < count; date = addDays(date, 1)) {
    const at = instantOf(date, remindAt, phoneZone);
    if (at > now && logOn(history, localDateAt(at, memberZone)) !== 'prayed') {
      planned.push({ id: `daily:${date}`, at, prayer: null });
    }
  }
  return planned;
}

function prayerAlerts({ alerts, place, calculation }: ReminderWishes, now: number, count: number) {
  const planned: PlannedReminder[] = [];
  if (place && alerts.length > 0) {
    // Yesterday's Isha may still be to come.
    let date = addDays(localDateAt(now, place.timeZone), -1);
    for (; planned.length < count; date = addDays(date, 1)) {
      for (const { prayer, at } of momentsOf(prayerTimesOn(date, place, calculation))) {
        if (at > now && alerts.includes(prayer)) {
          planned.push({ id: `${prayer}:${date}`, at, prayer });
        }
      }
    }
  }
  return planned.slice(0, count);
}

/** Every reminder to leave with the phone. The last of each kind is marked, so that it can say so. */
export function planReminders(wishes: ReminderWishes, now: number) {
  const alertsADay = wishes.place ? wishes.alerts.length : 0;
  const dailyShare = Math.max(FEWEST_DAILY, Math.ceil(MOST_REMINDERS / (1 + alertsADay)));
  const daily = dailyReminders(wishes, now, dailyShare);
  const alerts = prayerAlerts(wishes, now, MOST_REMINDERS - daily.length);
  return [daily, alerts].flatMap(planned =>
    planned.map(reminder => ({ ...reminder, isLast: reminder === planned.at(-1) })),
  );
}
