import notifee, { AndroidImportance } from '@notifee/react-native';
import type { NotificationKind } from '../../../libs/ports/reminders';

// A channel's sound cannot change once it exists. The first release's were silent, and had their
// kind as id, so these take their place.
export const CHANNELS = {
  daily: { id: 'daily-sound', importance: AndroidImportance.HIGH, sound: 'default' },
  prayer: { id: 'prayer-sound', importance: AndroidImportance.HIGH, sound: 'default' },
  activity: { id: 'activity-quiet', importance: AndroidImportance.LOW, vibration: false },
};

export const isKindBlocked = async (kind: NotificationKind) =>
  (await notifee.isChannelBlocked(CHANNELS[kind].id)) || notifee.isChannelBlocked(kind);

/** Someone who had blocked the first release's channel finds the new one blocked too. */
export async function openChannel(kind: NotificationKind, name: string) {
  const blocked = (await notifee.isChannelBlocked(kind)) && { importance: AndroidImportance.NONE };
  await notifee.createChannel({ ...CHANNELS[kind], name, ...blocked });
  await notifee.deleteChannel(kind);
}
