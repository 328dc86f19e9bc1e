import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { en } from '../../libs/localization/en';

const PLATFORMS = ['ios', 'android'];
const tours = {};

beforeAll(() =>
  Promise.all(
    PLATFORMS.map(async platform => {
      const args = ['--import', 'tsx', '__tests__/release/launch/tour.ts', platform];
      tours[platform] = JSON.parse((await promisify(execFile)(process.execPath, args)).stdout);
    }),
  ),
);

const declaredRoutes = readdirSync('src/screens', { recursive: true })
  .filter(path => path.endsWith('routes.ts'))
  .flatMap(path => readFileSync(`src/screens/${path}`, 'utf8').match(/\w+(?=: route[(<])/g));

describe.each(PLATFORMS)('the %s release bundle, launched', platform => {
  const screensWhere = check =>
    Object.entries(tours[platform].screens).flatMap(([name, screen]) =>
      check(screen) ? name : [],
    );

  test('throws, logs and reports no error', () => expect(tours[platform].errors).toEqual([]));

  test('opens every screen', () => {
    const opened = screensWhere(({ text }) => !text.includes(en.common.crashedTitle));
    expect(opened).toEqual(
      expect.arrayContaining([...declaredRoutes, 'Onboarding', 'SettingsHome']),
    );
  });

  test('marks the day with no connection, saves it and vibrates', () => {
    const { hold, nativeCalls } = tours[platform];
    expect(hold).toMatch(/^kept:\w+:outbox:hold:/);
    expect(nativeCalls).toContainEqual(expect.stringMatching(/^RNHapticFeedback\./));
  });

  test('woken with no screen, plans reminders in words', () => {
    expect(tours[platform].reminder).toMatchObject({ title: expect.stringMatching(/^[A-Z]/) });
  });

  test('in Arabic, counts days with its plurals and turns its views and native headers round', () => {
    expect(tours[platform].arabic).toEqual({
      text: expect.stringMatching(/\d\d يومًا/),
      rightToLeft: expect.arrayContaining(['RCTView', 'RNSScreenStackHeaderConfig']),
      forced: [true],
    });
  });

  test('gives native dialogs the chosen dark mode on a light phone', () => {
    expect(tours[platform].nativeCalls).toContain('Appearance.setColorScheme(dark)');
  });
});

test('on iOS a drag over the globe, a photo or the beads does not go back', () => {
  const edgeOnly = { backSwipe: 'false' };
  expect(tours.ios.screens).toMatchObject({ Globe: edgeOnly, Photo: edgeOnly, PrayNow: edgeOnly });
});
