import { HOUR_MS, MINUTE_MS, type LocalDate } from '../localDate';
import type { Tradition } from '../member';
import { scheduleOf } from '../schedule';
import type { Circumstances, Moment } from '../schedule/moment';
import { leadOf, type Alerts } from './settings';
import type { Silence } from './silence';

/** How long an alert stays, for a prayer whose window has no stated end. */
const USEFUL_MS = 2 * HOUR_MS;

export interface AlertWishes {
  alerts: Alerts;
  schedules: Tradition[];
  /** Null without a place. */
  circumstances: Circumstances | null;
}

export interface PrayerAlert {
  kind: 'prayer';
  at: number;
  expiresAt: number;
  moment: Moment;
}

export const minutesAhead = ({ at, moment }: PrayerAlert) => (moment.at - at) / MINUTE_MS;

function alertFor(moment: Moment, alerts: Alerts, { isSilentAt }: Silence): PrayerAlert[] {
  const lead = leadOf(alerts[moment.id]);
  if (lead === null || isSilentAt(moment.at)) {
    return [];
  }
  const ahead = moment.at - lead * MINUTE_MS;
  const at = lead > 0 && !isSilentAt(ahead) ? ahead : moment.at;
  return [{ kind: 'prayer', at, expiresAt: moment.until ?? moment.at + USEFUL_MS, moment }];
}

/** The alerts of one date on the place's timetable. */
export function alertsOn(
  date: LocalDate,
  { alerts, schedules, circumstances }: AlertWishes,
  silence: Silence,
) {
  return schedules
    .flatMap(schedule => (circumstances ? scheduleOf(schedule)(date, circumstances) : []))
    .flatMap(moment => alertFor(moment, alerts, silence));
}
