import { t } from 'i18next';
import { minutesAhead, type PrayerAlert } from '../../domain/reminders/alerts';
import type { PlannedReminder } from '../../domain/reminders/plan';
import { MOMENTS, type MomentId } from '../../domain/schedule/moment';
import type { Place } from '../../domain/times/place';
import { formatTime } from '../../localization/formats';
import { placeName } from '../../localization/places';
import type { NotificationWords } from '../../ports/reminders';

/** These have a window that opens. Any other moment is simply at its time. */
const BEGINNING: MomentId[] = [...MOMENTS.islam, 'shacharit', 'mincha', 'maariv'];

function alertWords(alert: PrayerAlert, place: Place, uses24Hours: boolean) {
  const { moment } = alert;
  const count = minutesAhead(alert);
  const values = {
    prayer: t(`traditions.moments.${moment.name}.name`),
    time: formatTime(moment.at, place.timeZone, uses24Hours),
    place: placeName(place),
  };
  const hasBegun = count === 0 && BEGINNING.includes(moment.id);
  const onTime = hasBegun ? t('reminders.notifications.prayer.title', values) : values.prayer;
  return {
    title: count > 0 ? t('reminders.notifications.prayer.ahead', { ...values, count }) : onTime,
    body: t(`reminders.notifications.prayer.${moment.meal ?? (hasBegun ? 'begun' : 'at')}`, values),
  };
}

export function wordsFor(
  reminder: PlannedReminder,
  place: Place | null,
  uses24Hours: boolean,
): NotificationWords {
  const kindName = t(`reminders.notifications.${reminder.kind}.kind`);
  if (reminder.kind === 'prayer' && place) {
    return { kindName, ...alertWords(reminder, place, uses24Hours) };
  }
  const body = reminder.kind === 'daily' && reminder.afterSabbath ? 'afterSabbath' : 'body';
  return {
    kindName,
    title: t('reminders.notifications.daily.title'),
    body: t(`reminders.notifications.daily.${body}`),
  };
}

/** It shows on a lock screen, so it says neither who nor what. */
export const activityWords = (count: number): NotificationWords => ({
  kindName: t('reminders.notifications.activity.kind'),
  title: t('reminders.notifications.activity.title'),
  body: t('reminders.notifications.activity.body', { count }),
});
