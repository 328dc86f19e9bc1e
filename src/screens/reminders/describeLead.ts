import { t } from 'i18next';

/** "Off", "On time" or "10 minutes before". */
export function describeLead(count: number | null) {
  if (count === null) {
    return t('reminders.off');
  }
  return count > 0 ? t('reminders.alerts.ahead', { count }) : t('reminders.alerts.onTime');
}
