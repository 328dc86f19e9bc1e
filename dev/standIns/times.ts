import type { Compass, ReminderService, TimesDevice } from '../../libs/ports/times';
import { cities } from '../../src/services/cities';
import { control, record } from '../controls';
import { TimeInput } from './TimeInput';

const heading = control<string>(
  'heading',
  'Compass (magnetic heading)',
  ['0', '90', '118', '359', 'no sensor'],
  true,
);
const notifications = control('notifications', 'Reminders are', ['allowed', 'inexact', 'blocked']);

const compass: Compass = {
  watchHeading({ next, error }) {
    function tell() {
      const degrees = parseFloat(heading.get());
      return Number.isFinite(degrees) ? next(degrees) : error?.('no sensor');
    }
    record('compass', 'started');
    tell();
    const stop = heading.watch(tell);
    return () => {
      stop();
      record('compass', 'stopped');
    };
  },
};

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

export const timesStandIns: TimesDevice = { cities, compass, reminders, TimePicker: TimeInput };
