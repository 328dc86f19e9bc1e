import { existsSync, readFileSync } from 'node:fs';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { timerAlarm } from './timerAlarm';

jest.mock('./reminders', () => ({}));
jest.mock('@notifee/react-native', () =>
  Object.assign(
    { __esModule: true, default: {} },
    ...['Trigger', 'Notification', 'NotificationAndroid'].map(name =>
      jest.requireActual(`@notifee/react-native/dist/types/${name}`),
    ),
  ),
);

function phoneWith({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  mutedChannel,
} = {}) {
  const phone = { channels: {}, waiting: {} };
  notifee.getNotificationSettings = async () => ({ authorizationStatus, android: { alarm } });
  notifee.isChannelBlocked = async id => id === mutedChannel;
  notifee.createChannel = async channel => (phone.channels[channel.id] ??= channel);
  notifee.cancelNotification = async id => delete phone.waiting[id];
  notifee.createTriggerNotification = async (shown, trigger) =>
    (phone.waiting[shown.id] = { ...shown, ...trigger });
  return phone;
}

const soon = { at: Date.now() + 600_000, withBell: true };

test('each choice of bell gets its own sound, from a file that is in the app', async () => {
  const phone = phoneWith();
  const project = readFileSync('ios/Daywick.xcodeproj/project.pbxproj', 'utf8');
  const sounds = [];
  for (const withBell of [true, false]) {
    expect(await timerAlarm.set({ ...soon, withBell })).toBeNull();
    const { android, ios, timestamp } = phone.waiting.timer;
    expect(timestamp).toBe(soon.at);
    expect(project).toContain(`/* ${ios.sound} in Resources */,`);
    expect(existsSync(`ios/Daywick/${ios.sound}`)).toBe(true);
    sounds.push(phone.channels[android.channelId].sound);
  }
  expect(sounds).toEqual(['bell', undefined]);
  expect(existsSync('android/app/src/main/res/raw/bell.wav')).toBe(true);
});

test.each([{ authorizationStatus: AuthorizationStatus.DENIED }, { mutedChannel: 'timer-bell' }])(
  'it is blocked with %j',
  async settings => {
    const phone = phoneWith(settings);
    expect(await timerAlarm.set(soon)).toBe('blocked');
    expect(phone.waiting).toEqual({});
  },
);

test('without exact alarms it is still set, and said to be inexact', async () => {
  const phone = phoneWith({ alarm: AndroidNotificationSetting.DISABLED });
  expect(await timerAlarm.set(soon)).toBe('inexact');
  expect(phone.waiting.timer.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('clearing while it is still being set leaves nothing', async () => {
  const phone = phoneWith();
  await Promise.all([timerAlarm.set(soon), timerAlarm.clear()]);
  expect(phone.waiting).toEqual({});
});
