import { setImmediate as nextTurn } from 'node:timers/promises';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { reminders } from './reminders';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: { onBackgroundEvent() {} },
}));

const waiting = new Map();
let phone;

beforeEach(() => {
  waiting.clear();
  phone = { status: AuthorizationStatus.AUTHORIZED, alarm: AndroidNotificationSetting.ENABLED };
  Object.assign(notifee, {
    getNotificationSettings: async () => ({
      authorizationStatus: phone.status,
      android: { alarm: phone.alarm },
    }),
    isChannelBlocked: async id => id === phone.blockedChannel,
    createChannel: nextTurn,
    getTriggerNotificationIds: async () => [...waiting.keys()],
    cancelTriggerNotifications: async ids => ids.forEach(id => waiting.delete(id)),
    createTriggerNotification: ({ id }, trigger) => nextTurn().then(() => waiting.set(id, trigger)),
  });
});

const reminder = (id, hours = 1) => ({ id, kind: 'daily', at: Date.now() + hours * HOUR_MS });

test('a new plan takes the old one’s place, less what is already past', async () => {
  await reminders.replaceAll([reminder('a'), reminder('b')]);
  await reminders.replaceAll([reminder('past', -1), reminder('b'), reminder('c')]);
  expect([...waiting.keys()]).toEqual(['b', 'c']);
});

test('clearing while a plan is still being set leaves nothing', async () => {
  await Promise.all([
    reminders.replaceAll([reminder('a'), reminder('b')]),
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
  await reminders.replaceAll([reminder('a')]);
  expect(waiting.get('a').alarmManager).toEqual({ type });
});

test('a blocked channel blocks its own kind, and a blocked app both', async () => {
  phone.blockedChannel = 'prayer';
  expect(await reminders.checkAccess()).toMatchObject({ daily: true, prayer: false });
  phone.status = AuthorizationStatus.DENIED;
  expect(await reminders.checkAccess()).toMatchObject({ daily: false, prayer: false });
});
