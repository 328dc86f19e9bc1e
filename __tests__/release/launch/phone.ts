import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { format } from 'node:util';
import { Script } from 'node:vm';
import { hermesLike } from './hermes';
import { expoCore, nitro, reactNativeModules } from './modules';
import { nativeViews } from './views';

const PATIENCE_MS = 30_000;
const ignore = () => {};

// A phone's timers are numbers.
const TIMERS = {
  setTimeout: (...args) => Number(setTimeout(...args)),
  setInterval: (...args) => Number(setInterval(...args)),
  requestAnimationFrame: draw => Number(setTimeout(() => draw(performance.now()), 16)),
  clearTimeout,
  clearInterval,
  cancelAnimationFrame: clearTimeout,
  nativePerformanceNow: () => performance.now(),
};

/** Starts a release bundle as the native app does. `onError` hears what it throws, logs or sends to Sentry. */
export function launch(platform, disk, onError) {
  const calls = [];
  const views = nativeViews();
  const realm = hermesLike({
    ...TIMERS,
    console: {
      log: ignore,
      info: ignore,
      debug: ignore,
      warn: ignore,
      error: (...args) => onError(format(...args)),
    },
    RN$Bridgeless: true,
    RN$registerCallableModule: ignore,
    RN$handleException(error) {
      onError(format(error));
      return true;
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({ BVLinearGradient: { NativeProps: {} } }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: views.uiManager,
    nativeModuleProxy: reactNativeModules(platform, disk, calls),
    expo: expoCore(platform, calls, (url, body) => url.includes('/envelope/') && onError(body)),
    NitroModulesProxy: nitro,
    // With this global, Reanimated runs worklets on the one thread that there is here.
    jest: {},
    _getAnimationTimestamp: TIMERS.nativePerformanceNow,
    __workletsModuleProxy: new Proxy({}, { get: () => () => ({}) }),
  });
  const filename = `build/${platform}.js`;
  new Script(readFileSync(filename, 'utf8'), { filename }).runInContext(realm, {
    displayErrors: false,
  });

  /** Each screen on a native stack, with the route and `navigation` that React Navigation gave it. */
  const screens = () =>
    views
      .all()
      .filter(({ name }) => name === 'RNSScreen')
      .map(view => {
        let { fiber } = view;
        while (!fiber.memoizedProps?.descriptor) {
          fiber = fiber.return;
        }
        return { ...fiber.memoizedProps.descriptor, view };
      });

  async function until(what, find) {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(10)) {
      const found = find();
      if (found) {
        return found;
      }
    }
    throw new Error(`Never saw ${what}. The app shows: ${views.textIn(views.all()[0])}`);
  }

  return {
    views,
    calls,
    until,
    screen: name => until(name, () => screens().findLast(({ route }) => route.name === name)),
    open: () =>
      realm.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }),
    close: () => realm.RN$stopSurface(1),
  };
}
