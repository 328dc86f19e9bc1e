import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import type { Reminder, ReminderAccess, ReminderService } from '../../../libs/ports/reminders';

// Notifee expects a handler. A tap has only to open the app, which it does by itself.
notifee.onBackgroundEvent(async () => {});

async function accessFrom(settings: NotificationSettings): Promise<ReminderAccess> {
  const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return {
    daily: allowed && !(await notifee.isChannelBlocked('daily')),
    prayer: allowed && !(await notifee.isChannelBlocked('prayer')),
    exact: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

const checkAccess = () => notifee.getNotificationSettings().then(accessFrom);

function createTrigger({ id, kind, at, title, body }: Reminder, exact: boolean) {
  const type = exact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId: kind, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default', threadId: kind },
    },
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
  );
}

async function replaceNow(planned: Reminder[]) {
  const access = await checkAccess();
  // iOS rejects a trigger from an app that may not notify.
  const wanted = planned.filter(reminder => access[reminder.kind]);
  const waiting = await notifee.getTriggerNotificationIds();
  const stale = waiting.filter(id => !wanted.some(reminder => reminder.id === id));
  if (stale.length > 0) {
    await notifee.cancelTriggerNotifications(stale);
  }
  const kinds = new Map(wanted.map(({ kind, kindName }) => [kind, kindName]));
  for (const [id, name] of kinds) {
    await notifee.createChannel({ id, name, importance: AndroidImportance.HIGH });
  }
  // The same id replaces its trigger, which also revives alarms that Android dropped at a force stop.
  for (const reminder of wanted) {
    // Notifee throws for a time that has passed while this waited its turn.
    if (reminder.at > Date.now()) {
      await createTrigger(reminder, access.exact);
    }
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
};
