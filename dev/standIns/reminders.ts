import type { RemindersDevice, ReminderService } from '../../libs/ports/reminders';
import { control, record } from '../controls';
import { TimeInput } from './TimeInput';

const notifications = control('notifications', 'Reminders are', ['allowed', 'inexact', 'blocked']);
const tapped = control('notificationTap', 'Tap a notification', [
  'none',
  'daily',
  'prayer',
  'activity',
]);

async function checkAccess() {
  const allowed = notifications.get() !== 'blocked';
  return {
    daily: allowed,
    prayer: allowed,
    activity: allowed,
    exact: notifications.get() !== 'inexact',
  };
}

const reminders: ReminderService = {
  checkAccess,
  requestAccess() {
    record('notificationPrompt', notifications.get());
    return checkAccess();
  },
  openSettings: async lacking => record('notificationSettings', lacking),
  replaceAll: async planned => record('reminders', planned),
  showActivity: async words => record('activityNotification', words),
  watchTaps(listener) {
    function tell() {
      const kind = tapped.get();
      if (kind !== 'none') {
        tapped.set('none');
        listener(kind);
      }
    }
    queueMicrotask(tell);
    return tapped.watch(tell);
  },
};

export const remindersStandIns: RemindersDevice = { reminders, TimePicker: TimeInput };
