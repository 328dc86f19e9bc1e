import type { RemindersDevice, ReminderService } from '../../libs/ports/reminders';
import { control, record } from '../controls';
import { TimeInput } from './TimeInput';

const notifications = control('notifications', 'Reminders are', ['allowed', 'inexact', 'blocked']);

async function checkAccess() {
  const allowed = notifications.get() !== 'blocked';
  return { daily: allowed, prayer: allowed, exact: notifications.get() !== 'inexact' };
}

const reminders: ReminderService = {
  checkAccess,
  requestAccess() {
    record('notificationPrompt', notifications.get());
    return checkAccess();
  },
  openSettings: async lacking => record('notificationSettings', lacking),
  replaceAll: async planned => record('reminders', planned),
};

export const remindersStandIns: RemindersDevice = { reminders, TimePicker: TimeInput };
