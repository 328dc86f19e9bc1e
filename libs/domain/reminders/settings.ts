import * as v from 'valibot';

export const MOST_DAILY_TIMES = 3;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
/** How long before its prayer an alert can come. */
export const LEAD_MINUTES = [0, 5, 10, 15, 30, 45, 60];

const FIRST_TIME = '20:00';

const dailyTimeSchema = v.object({
  /** `HH:mm`. */
  at: v.string(),
  /** 0 is Sunday. */
  weekdays: v.array(v.number()),
});

export type DailyTime = v.InferOutput<typeof dailyTimeSchema>;

/** The reminders' part of the prayer settings. */
export const reminderSettingsSchema = v.object({
  /** The first daily time, or null while all of them are off. */
  remindAt: v.nullable(v.string()),
  /** Kept while they are off. */
  dailyTimes: v.array(dailyTimeSchema),
  /** By moment: true for an alert on time, or a number of minutes ahead. */
  alerts: v.record(v.string(), v.union([v.boolean(), v.number()])),
  silentOnSabbath: v.boolean(),
  /** The member said no to Today's offer of a reminder. */
  reminderDeclined: v.boolean(),
});

type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;

export type Alerts = ReminderSettings['alerts'];

/** The first release knows only `remindAt`, so that field decides the first time. */
export function dailyTimesOf({
  remindAt,
  dailyTimes,
}: Pick<ReminderSettings, 'remindAt' | 'dailyTimes'>): [DailyTime, ...DailyTime[]] {
  const [first = { at: FIRST_TIME, weekdays: EVERY_DAY }, ...others] = dailyTimes;
  return [{ ...first, at: remindAt ?? first.at }, ...others];
}

/** How many minutes ahead an alert comes, or null if it is off. */
export const leadOf = (alert: Alerts[string] | undefined) => (alert === true ? 0 : alert || null);

export const alertWithLead = (minutes: number | null) => minutes !== null && (minutes || true);
