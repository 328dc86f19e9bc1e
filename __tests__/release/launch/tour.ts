// Opens every screen of one platform's release bundle, and prints what it saw as JSON.
// It has a process of its own, to hear unhandled rejections and to end the app's timers.
import { setTimeout as sleep } from 'node:timers/promises';
import { format } from 'node:util';
import { en } from '../../../libs/localization/en';
import { storage } from '../../fixtures/version1/phone.json';
import { launch } from './phone';

const platform = process.argv[2];
const seen = { errors: [], screens: {} };
let place = 'launch';

function onError(error) {
  // Firestore logs this by design when there is no connection.
  if (!format(error).includes('Could not reach Cloud Firestore backend')) {
    seen.errors.push(`${place}: ${format(error).slice(0, 1500)}`);
  }
}

const { uid, email } = JSON.parse(storage['device:account']);

const SIGNED_IN = {
  'device:account': storage['device:account'],
  'firebase:authUser:unset:[DEFAULT]': JSON.stringify({
    uid,
    email,
    emailVerified: true,
    isAnonymous: false,
    providerData: [{ providerId: 'password' }],
    stsTokenManager: {
      refreshToken: 'r',
      accessToken: 'a',
      expirationTime: Date.now() + 3_600_000,
    },
  }),
};

/** Every screen gets all of these. Add one when a new screen asks for it. */
const PARAMS = {
  uid,
  email,
  displayName: 'Wren Hale',
  list: 'followers',
  date: '2027-01-05',
  draftId: '0ccdead4-31c9-4707-ba97-f633d7eaabf7',
  reflectionId: 'd4514b69-d141-4c3c-88ad-fadffc8e85c5',
  photoKey: '20dd6ad6-bef9-447b-b97c-c705231310fc',
  uri: 'file:///documents/photo.jpg',
  id: 'taoism-experienced',
  tradition: 'islam',
  benefit: 'grace',
  groupId: '49defb07422fda486de919da170b2ca1',
  code: 'ABCD2345',
};

/** Time for a screen's effects and deferred parts. */
const SETTLE_MS = 40;

async function look(app, name) {
  place = name;
  await app.screen(name);
  await sleep(SETTLE_MS);
  const { view, navigation } = await app.screen(name);
  seen.screens[name] = {
    text: app.views.textIn(view),
    backSwipe: view.props.fullScreenSwipeEnabled,
  };
  return navigation;
}

/** Opens each route of the stack that `first` is in, unless another stack has shown it. */
async function tourStack(app, first) {
  const navigation = await look(app, first);
  for (const name of navigation.getState().routeNames.filter(route => !seen.screens[route])) {
    navigation.push(name, PARAMS);
    await look(app, name);
    navigation.popToTop();
  }
  return navigation;
}

async function markTheDay(app, disk) {
  place = 'the hold';
  const labelled = label => app.views.all().find(({ props }) => props.accessibilityLabel === label);
  const ring = await app.until('the ring', () => labelled(en.today.hold.label));
  app.views.send(ring, 'topAccessibilityAction', { actionName: 'activate' });
  await app.until('the day marked', () => labelled(en.today.hold.doneLabel));
  seen.hold = await app.until('the hold saved', () => [...disk.keys()].find(isHold));
}

const isHold = key => key.includes(':outbox:hold:');

async function withApp(saved, explore) {
  const disk = new Map(Object.entries(saved).filter(([key]) => !isHold(key)));
  const app = launch(platform, disk, onError);
  app.open();
  await explore(app, disk);
  app.close();
}

/** The system starts the app for its background task alone, with no screen. */
async function wakeUp() {
  place = 'a wake-up';
  const app = launch(platform, new Map(Object.entries({ ...storage, ...SIGNED_IN })), onError);
  const argsOf = name => app.calls.find(({ method }) => method.endsWith(name))?.args;
  const [, runTask] = argsOf('ExpoTaskManager.addListener');
  runTask({ executionInfo: { taskName: 'wakeUp' } });
  [seen.reminder] = await app.until('a reminder', () => argsOf('createTriggerNotification'));
}

async function tour() {
  await withApp({}, app => tourStack(app, 'Welcome'));
  await withApp(SIGNED_IN, app => tourStack(app, 'AccountLoading'));

  const recordKey = `cache:${uid}:practice`;
  const noRecord = JSON.stringify({ ...JSON.parse(storage[recordKey]), member: 'null' });
  await withApp({ ...SIGNED_IN, [recordKey]: noRecord }, app => tourStack(app, 'Onboarding'));

  // The screens that rise over the tabs are seen by a free member, since Premium closes the Paywall.
  const lapsed = storage[recordKey].replace(/(?<=premiumUntil\\":)\d+/, '0');
  await withApp({ ...storage, ...SIGNED_IN, [recordKey]: lapsed }, app => tourStack(app, 'Tabs'));

  const inArabic = { 'device:language': JSON.stringify({ chosen: '"ar"' }) };
  await withApp({ ...storage, ...SIGNED_IN, ...inArabic }, async app => {
    place = 'Arabic';
    (await app.screen('TodayHome')).navigation.push('HolyDays', PARAMS);
    await app.screen('HolyDays');
    await sleep(SETTLE_MS);
    seen.arabic = {
      text: app.views.textIn((await app.screen('HolyDays')).view),
      rightToLeft: app.views
        .all()
        .flatMap(({ name, props }) => (props.direction === 'rtl' ? name : [])),
      forced: app.calls.find(({ method }) => method === 'I18nManager.forceRTL')?.args,
    };
  });

  await withApp({ ...storage, ...SIGNED_IN }, async (app, disk) => {
    const tabs = (await look(app, 'TodayHome')).getParent();
    await markTheDay(app, disk);
    for (const tab of tabs.getState().routeNames) {
      tabs.navigate(tab);
      await tourStack(app, `${tab}Home`);
    }
    seen.nativeCalls = [
      ...new Set(
        app.calls.map(({ method, args: [first] }) =>
          typeof first === 'string' ? `${method}(${first})` : method,
        ),
      ),
    ];
  });

  await wakeUp();
}

process.on('uncaughtException', onError).on('unhandledRejection', onError);
tour()
  .catch(onError)
  .then(() => process.stdout.write(JSON.stringify(seen), () => process.exit()));
