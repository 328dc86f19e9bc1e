import { setImmediate as nextTurn } from 'node:timers/promises';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { reminders } from './reminders';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: { onForegroundEvent() {}, onBackgroundEvent: jest.fn() },
}));

const [[hear]] = notifee.onBackgroundEvent.mock.calls;
const [waiting, showing, channels] = [new Map(), new Map(), new Map()];
let phone;

beforeEach(() => {
  [waiting, showing, channels].forEach(held => held.clear());
  Platform.OS = 'android';
  phone = { status: AuthorizationStatus.AUTHORIZED, alarm: AndroidNotificationSetting.ENABLED };
  const cancel = id => [waiting, showing].forEach(held => held.delete(id));
  Object.assign(notifee, {
    getNotificationSettings: async () => ({
      authorizationStatus: phone.status,
      android: { alarm: phone.alarm },
    }),
    isChannelBlocked: async id => channels.get(id)?.importance === AndroidImportance.NONE,
    // As on Android, a channel keeps the settings that it was made with.
    createChannel: async channel => channels.has(channel.id) || channels.set(channel.id, channel),
    deleteChannel: async id => channels.delete(id),
    getTriggerNotificationIds: async () => [...waiting.keys()],
    getTriggerNotifications: async () => [...waiting.values()],
    getDisplayedNotifications: async () => [...showing].map(([id, held]) => ({ id, ...held })),
    getInitialNotification: async () => phone.openedBy ?? null,
    cancelNotification: async id => cancel(id),
    cancelAllNotifications: async ids => ids.forEach(cancel),
    displayNotification: async notification => showing.set(notification.id, { notification }),
    async createTriggerNotification(notification, trigger) {
      await nextTurn();
      waiting.set(notification.id, { notification, trigger });
    },
  });
});

afterEach(() => jest.restoreAllMocks());

function reminder(id, hours = 1) {
  const at = Date.now() + hours * HOUR_MS;
  return { id, kind: id.startsWith('daily') ? 'daily' : 'prayer', at, expiresAt: at + 2 * HOUR_MS };
}

function letHoursPass(hours) {
  const later = Date.now() + hours * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

function ring(id) {
  showing.set(id, waiting.get(id));
  waiting.delete(id);
  return hear({ type: EventType.DELIVERED, detail: showing.get(id) });
}

const channelOf = held => channels.get(held.notification.android.channelId);

test('a new plan takes the old one’s place, and leaves the prayer timer alone', async () => {
  waiting.set('timer', {});
  await reminders.replaceAll([reminder('daily:1'), reminder('daily:2')]);
  await reminders.replaceAll([reminder('daily:0', -1), reminder('daily:2'), reminder('asr:3')]);
  expect([...waiting.keys()]).toEqual(['timer', 'daily:2', 'asr:3']);
});

test('opening the app does not cancel a reminder that Android is late with', async () => {
  const planned = [reminder('daily:1')];
  await reminders.replaceAll(planned);
  letHoursPass(1.2);
  await reminders.replaceAll(planned);
  expect([...waiting.keys()]).toEqual(['daily:1']);
});

test('one that has been shown goes when it leaves the plan, and on Android when it expires', async () => {
  await reminders.replaceAll([reminder('daily:1')]);
  await ring('daily:1');
  expect(showing.get('daily:1').notification.android.timeoutAfter).toBe(2 * HOUR_MS);
  await reminders.replaceAll([]);
  expect(showing.size).toBe(0);
});

test('after a boot, the first missed reminder takes the other expired ones with it', async () => {
  await reminders.replaceAll([1, 5, 9, 23, 30].map(hours => reminder(`asr:${hours}`, hours)));
  letHoursPass(24);
  await ring('asr:1');
  expect([...showing.keys(), ...waiting.keys()]).toEqual(['asr:23', 'asr:30']);
});

test('clearing while a plan is still being set leaves nothing', async () => {
  await Promise.all([
    reminders.replaceAll([reminder('daily:1'), reminder('daily:2')]),
    reminders.replaceAll([]),
  ]);
  expect(waiting.size).toBe(0);
});

test.each([
  ['ENABLED', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['NOT_SUPPORTED', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ['DISABLED', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('the alarm type when the exact-alarm setting is %s', async (setting, type) => {
  phone.alarm = AndroidNotificationSetting[setting];
  await reminders.replaceAll([reminder('daily:1')]);
  expect(waiting.get('daily:1').trigger.alarmManager).toEqual({ type });
});

test('on iOS a prayer alert asks for its instant, and a daily reminder for the wall clock', async () => {
  Platform.OS = 'ios';
  await reminders.replaceAll([reminder('asr:1'), reminder('daily:1')]);
  expect([...waiting.values()].map(({ trigger }) => !!trigger.alarmManager)).toEqual([true, false]);
});

test('the first release’s silent channels give way to ones with sound, and a block carries over', async () => {
  channels.set('daily', { importance: AndroidImportance.HIGH });
  channels.set('prayer', { importance: AndroidImportance.NONE });
  await reminders.replaceAll([reminder('daily:1'), reminder('asr:1')]);
  expect([...waiting.values()].map(channelOf)).toMatchObject([{ sound: 'default' }]);
  expect(channels.size).toBe(2);
  expect(await reminders.checkAccess()).toMatchObject({ daily: true, prayer: false });
});

test('a blocked app is handed nothing', async () => {
  phone.status = AuthorizationStatus.DENIED;
  await reminders.replaceAll([reminder('daily:1')]);
  await reminders.showActivity({ body: '1 update' });
  expect(waiting.size + showing.size).toBe(0);
});

test('Activity is one silent notification, which a new plan leaves in place', async () => {
  await reminders.showActivity({ body: '1 update' });
  await reminders.showActivity({ body: '2 updates' });
  await reminders.replaceAll([]);
  const [shown, ...others] = showing.values();
  expect([shown.notification.body, others]).toEqual(['2 updates', []]);
  expect(channelOf(shown).importance).toBe(AndroidImportance.LOW);
  expect(shown.notification.ios.sound).toBeUndefined();
  await reminders.showActivity(null);
  expect(showing.size).toBe(0);
});

test('a tap is heard once, whether it started the app, came with no screens or came later', async () => {
  const tap = id => hear({ type: EventType.PRESS, detail: { notification: { id } } });
  const heard = [];
  phone.openedBy = { notification: { id: 'activity' } };
  const stop = reminders.watchTaps(kind => heard.push(kind));
  await nextTurn();
  stop();
  await tap('daily:1');
  reminders.watchTaps(kind => heard.push(kind));
  await nextTurn();
  await tap('timer');
  await tap('asr:1');
  expect(heard).toEqual(['activity', 'daily', 'prayer']);
});
