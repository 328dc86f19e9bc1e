import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { NotificationKind, ReminderService } from '../../../libs/ports/reminders';

export const ACTIVITY_ID = 'activity';

export const isReminderId = (id: string) => id.includes(':');

let tapListener: ((kind: NotificationKind) => void) | undefined;
let unheardTap: NotificationKind | undefined;
let launchChecked: Promise<void> | undefined;

function kindOf({ id = '' }: Notification): NotificationKind | undefined {
  if (isReminderId(id)) {
    return id.startsWith('daily:') ? 'daily' : 'prayer';
  }
  return id === ACTIVITY_ID ? 'activity' : undefined;
}

/** A tap can come before there are screens, so it waits for its listener. */
function passTapOn(tapped?: Notification) {
  unheardTap = tapped ? kindOf(tapped) : unheardTap;
  if (tapListener && unheardTap) {
    tapListener(unheardTap);
    unheardTap = undefined;
  }
}

export const watchTaps: ReminderService['watchTaps'] = listener => {
  let stopped = false;
  launchChecked ??= notifee.getInitialNotification().then(
    initial => passTapOn(initial?.notification),
    () => {},
  );
  launchChecked.then(() => {
    if (!stopped) {
      tapListener = listener;
      passTapOn();
    }
  });
  return () => {
    stopped = true;
    tapListener = undefined;
  };
};

const hasExpired = ({ data }: Notification) => Number(data?.expiresAt) <= Date.now();

/** At boot, Notifee sets off every alarm that was missed while the phone was off. */
async function cancelExpired() {
  const held = [
    ...(await notifee.getTriggerNotifications()),
    ...(await notifee.getDisplayedNotifications()),
  ];
  const ids = held.flatMap(
    ({ notification }) => (hasExpired(notification) && notification.id) || [],
  );
  if (ids.length > 0) {
    await notifee.cancelAllNotifications(ids);
  }
}

async function hear({ type, detail: { notification } }: Event) {
  if (type === EventType.PRESS) {
    passTapOn(notification);
  } else if (type === EventType.DELIVERED && notification && hasExpired(notification)) {
    await cancelExpired();
  }
}

notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(hear);
