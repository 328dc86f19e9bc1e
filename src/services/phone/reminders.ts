import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import type {
  NotificationKind,
  NotificationWords,
  Reminder,
  ReminderAccess,
  ReminderService,
} from '../../../libs/ports/reminders';
import { CHANNELS, isKindBlocked, openChannel } from './notificationChannels';
import { ACTIVITY_ID, isReminderId, watchTaps } from './notificationEvents';

async function accessFrom(settings: NotificationSettings): Promise<ReminderAccess> {
  const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  const shows = async (kind: NotificationKind) => allowed && !(await isKindBlocked(kind));
  return {
    daily: await shows('daily'),
    prayer: await shows('prayer'),
    activity: await shows('activity'),
    exact: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

const checkAccess = () => notifee.getNotificationSettings().then(accessFrom);

const onAndroid = (kind: NotificationKind) => ({
  channelId: CHANNELS[kind].id,
  // For Android 7, which has no channels.
  importance: CHANNELS[kind].importance,
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
});

function createTrigger({ id, kind, at, expiresAt, title, body }: Reminder, exact: boolean) {
  const type = exact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // With our patch, iOS keeps an alarm to its instant. Any other trigger follows the wall clock abroad.
  const isAlarm = Platform.OS !== 'ios' || kind === 'prayer';
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { expiresAt: String(expiresAt) },
      android: { ...onAndroid(kind), timeoutAfter: expiresAt - at },
      ios: { sound: 'default', threadId: kind },
    },
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: isAlarm && { type } },
  );
}

/** The reminders that are waiting or showing. */
async function heldIds() {
  const waiting = await notifee.getTriggerNotificationIds();
  const showing = await notifee.getDisplayedNotifications();
  return [...waiting, ...showing.map(({ id = '' }) => id)].filter(isReminderId);
}

async function replaceNow(planned: Reminder[]) {
  for (const [kind, name] of new Map(planned.map(one => [one.kind, one.kindName]))) {
    await openChannel(kind, name);
  }
  const access = await checkAccess();
  // iOS rejects a trigger from an app that may not notify.
  const wanted = planned.filter(reminder => access[reminder.kind]);
  const stale = (await heldIds()).filter(id => !wanted.some(reminder => reminder.id === id));
  if (stale.length > 0) {
    await notifee.cancelAllNotifications(stale);
  }
  // The same id replaces its trigger, which also revives alarms that Android dropped at a force stop.
  for (const reminder of wanted) {
    // Notifee throws for a time that has passed.
    if (reminder.at > Date.now()) {
      await createTrigger(reminder, access.exact);
    }
  }
}

async function showActivityNow(words: NotificationWords | null) {
  if (!words) {
    return notifee.cancelNotification(ACTIVITY_ID);
  }
  await openChannel('activity', words.kindName);
  if ((await checkAccess()).activity) {
    await notifee.displayNotification({
      id: ACTIVITY_ID,
      title: words.title,
      body: words.body,
      android: { ...onAndroid('activity'), defaults: [AndroidDefaults.LIGHTS] },
      ios: { threadId: ACTIVITY_ID, interruptionLevel: 'passive' },
    });
  }
}

const oneAtATime = pLimit(1);

export const reminders: ReminderService = {
  checkAccess,
  requestAccess: () => notifee.requestPermission().then(accessFrom),

  openSettings(lacking) {
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    return lacking === 'exact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  replaceAll: planned => oneAtATime(replaceNow, planned),
  showActivity: words => oneAtATime(showActivityNow, words),
  watchTaps,
};
