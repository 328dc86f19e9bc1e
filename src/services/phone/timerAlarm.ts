import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import type { Alarm, AlarmObstacle, TimerAlarm } from '../../../libs/ports/pray';
import { reminders } from './reminders';

const ID = 'timer';

// A channel's sound cannot change once it exists, so each choice has its own.
const BELL = { android: { channelId: 'timer-bell', sound: 'bell' }, ios: { sound: 'bell.wav' } };
// iOS vibrates only for a notification that has a sound.
const QUIET = { android: { channelId: 'timer-quiet' }, ios: { sound: 'silence.wav' } };

async function setNow(alarm: Alarm): Promise<AlarmObstacle | null> {
  const { android, ios } = alarm.withBell ? BELL : QUIET;
  const { channelId, ...sound } = android;
  await notifee.createChannel({
    id: channelId,
    name: alarm.kindName,
    importance: AndroidImportance.HIGH,
    ...sound,
  });
  const settings = await notifee.getNotificationSettings();
  if (
    settings.authorizationStatus < AuthorizationStatus.AUTHORIZED ||
    (await notifee.isChannelBlocked(channelId))
  ) {
    return 'blocked';
  }
  const exact = settings.android.alarm !== AndroidNotificationSetting.DISABLED;
  // Notifee throws for a time that has passed.
  if (alarm.at > Date.now()) {
    await notifee.createTriggerNotification(
      {
        id: ID,
        title: alarm.title,
        body: alarm.body,
        android: { ...android, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        ios,
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: alarm.at,
        alarmManager: {
          type: exact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  }
  return exact ? null : 'inexact';
}

const oneAtATime = pLimit(1);

export const timerAlarm: TimerAlarm = {
  async requestAccess() {
    await notifee.requestPermission();
  },
  set: alarm => oneAtATime(setNow, alarm),
  clear: () => oneAtATime(() => notifee.cancelNotification(ID)),
  openSettings: obstacle => reminders.openSettings(obstacle === 'inexact' ? 'exact' : 'daily'),
};
