import { addDays, localDateAt, type LocalDate } from '../localDate';
import { restChoicesOn } from '../rest/restDays';
import { MOMENTS } from '../schedule/moment';
import { alertsOn, type AlertWishes, type PrayerAlert } from './alerts';
import { dailyRemindersOn, type DailyReminder, type DailyWishes } from './daily';
import { silenceFrom, type SilenceWishes } from './silence';

/** iOS keeps 64 notifications waiting, and the prayer timer needs one. */
export const MOST_REMINDERS = 63;
/** Prayer alerts never squeeze the daily reminders below this many. */
const FEWEST_DAILY = 14;

export interface ReminderWishes extends DailyWishes, AlertWishes, SilenceWishes {}

export type PlannedReminder = DailyReminder | PrayerAlert;

const byTime = (a: PlannedReminder, b: PlannedReminder) => a.at - b.at;

/** How many alerts are on and can ring. */
export const countAlerts = ({ alerts, schedules, circumstances }: AlertWishes) =>
  circumstances ? schedules.flatMap(one => MOMENTS[one]).filter(id => alerts[id]).length : 0;

/** For each kind, how to get its first reminders that have not expired, looking so many days ahead. */
function remindersWithin(wishes: ReminderWishes, now: number, daysAhead: number) {
  const { pause } = restChoicesOn(wishes.rest, localDateAt(now, wishes.memberZone));
  // A pause with no end leaves nothing to look for.
  const days = pause?.backOn === null ? 0 : daysAhead;
  const silence = silenceFrom(wishes, now, days + 1);

  function take(count: number, zone: string | null, on: (date: LocalDate) => PlannedReminder[]) {
    const found: PlannedReminder[] = [];
    const today = zone && localDateAt(now, zone);
    // Yesterday's Isha may still be to come.
    for (let day = -1; today && day <= days && found.length < count; day++) {
      found.push(...on(addDays(today, day)).filter(({ expiresAt }) => expiresAt > now));
    }
    return found.sort(byTime).slice(0, count);
  }

  const dailyZone = wishes.times.length > 0 ? wishes.phoneZone : null;
  const alertZone = (countAlerts(wishes) > 0 && wishes.circumstances?.place.timeZone) || null;
  return {
    daily: (count: number) =>
      take(count, dailyZone, date => dailyRemindersOn(date, wishes, silence)),
    alerts: (count: number) => take(count, alertZone, date => alertsOn(date, wishes, silence)),
  };
}

/**
 * Every reminder that the phone should hold. That includes one whose time has passed but which
 * still applies, since Android may not have shown it yet. The last of each kind is marked.
 */
export function planReminders(wishes: ReminderWishes, now: number) {
  const next = remindersWithin(wishes, now, MOST_REMINDERS);
  const dailyShare = wishes.times.length / (wishes.times.length + countAlerts(wishes) || 1);
  const daily = next.daily(Math.max(FEWEST_DAILY, Math.ceil(MOST_REMINDERS * dailyShare)));
  return [daily, next.alerts(MOST_REMINDERS - daily.length)].flatMap(planned =>
    planned.map(reminder => ({ ...reminder, isLast: reminder === planned.at(-1) })),
  );
}

/** The next few of either kind, within two weeks. */
export function upcomingReminders(wishes: ReminderWishes, now: number, count: number) {
  const next = remindersWithin(wishes, now, 14);
  return [...next.daily(count + wishes.times.length), ...next.alerts(count + countAlerts(wishes))]
    .filter(({ at }) => at > now)
    .sort(byTime)
    .slice(0, count);
}
