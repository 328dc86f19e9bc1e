import type { PrayDevice } from '../../libs/ports/pray';
import { controls, record } from '../controls';

export const prayStandIns: PrayDevice = {
  timerAlarm: {
    requestAccess: async () => record('alarmPrompt'),
    async set(alarm) {
      const access = controls.get('notifications')?.get();
      record('alarm', access === 'blocked' ? null : alarm);
      return access === 'blocked' || access === 'inexact' ? access : null;
    },
    clear: async () => record('alarm', null),
    openSettings: async obstacle => record('alarmSettings', obstacle),
  },
  bell: { ring: async () => record('bell', 'rung') },
  display: {
    keepAwake() {
      record('screen', 'kept awake');
      return () => record('screen', 'may sleep');
    },
  },
};
