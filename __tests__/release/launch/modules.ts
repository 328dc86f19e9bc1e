import { randomUUID } from 'node:crypto';
import project from '../../../package.json';
import { fakeStoreKit } from '../../support/fakeStoreKit';
import { WINDOW } from './views';

const subscription = () => ({ remove() {} });

/** A native module. A method that is not spelt out does nothing, and every call is recorded. */
function nativeModule(name, members, calls) {
  return new Proxy(
    { getConstants: () => ({}), addListener: subscription, ...members },
    {
      get(known, member) {
        if (member in known || typeof member !== 'string' || /^(then$|_)/.test(member)) {
          return known[member];
        }
        if (/^[A-Z][a-z]/.test(member)) {
          return class extends SharedObject {};
        }
        return async (...args) => {
          calls.push({ method: `${name}.${member}`, args });
        };
      },
    },
  );
}

/** Every module exists unless `exact` says otherwise, so a new library needs a line only to answer something. */
function registry(calls, exact, answers) {
  return new Proxy(
    { ExpoGo: null, ExpoUpdates: null, ExpoObserve: null, ...exact },
    {
      get: (made, name) =>
        name in made ? made[name] : (made[name] = nativeModule(name, answers[name], calls)),
    },
  );
}

class SharedObject {
  addListener() {
    return subscription();
  }
  removeListener() {}
  removeAllListeners() {}
  release() {}
}

const constants = values => ({ getConstants: () => values, ...values });

export function reactNativeModules(platform, disk, calls) {
  return registry(
    calls,
    {
      NativeReactNativeFeatureFlagsCxx: {},
      NativePerformanceCxx: null,
      NativeUnimoduleProxy: null,
      EXDevLauncher: null,
      AppStoreBilling: null,
      PlatformLocalStorage: null,
      RNC_AsyncSQLiteDBStorage: null,
    },
    {
      PlatformConstants: constants({
        ...(platform === 'ios' ? { osVersion: '26.0', interfaceIdiom: 'phone' } : { Version: 36 }),
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      }),
      DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
      SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
      AppState: constants({ initialAppState: 'active' }),
      Appearance: { getColorScheme: () => 'light' },
      NativeMicrotasksCxx: { queueMicrotask },
      NativeIdleCallbacksCxx: { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout },
      NativeDOMCxx: {
        linkRootNode: () => ({}),
        measureLayout: (_view, _parent, _failed, measured) =>
          measured(0, 0, WINDOW.width, WINDOW.height),
      },
      RNCSafeAreaContext: constants({
        initialWindowMetrics: { frame: WINDOW, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
      }),
      RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
      RNPermissions: { check: async () => 'granted', request: async () => 'granted' },
      RNCGeolocation: {
        getCurrentPosition: (_options, found) =>
          found({ coords: { latitude: 41.04, longitude: 28.99 } }),
      },
      RNCAsyncStorage: {
        getAllKeys: done => done(null, [...disk.keys()]),
        multiGet: (keys, done) =>
          done(
            null,
            keys.map(key => [key, disk.get(key) ?? null]),
          ),
        multiSet(entries, done) {
          entries.forEach(([key, value]) => disk.set(key, value));
          done();
        },
        multiRemove(keys, done) {
          keys.forEach(key => disk.delete(key));
          done();
        },
      },
      NotifeeApiModule: {
        getNotificationSettings: async () => ({
          authorizationStatus: 1,
          android: { alarm: 1 },
          ios: {},
        }),
        getTriggerNotificationIds: async () => [],
        getDisplayedNotifications: async () => [],
      },
    },
  );
}

/** What Expo's native core installs as `globalThis.expo`. Every request fails, as with no signal. */
export function expoCore(platform, calls, onRequest) {
  class NativeRequest {
    async start(url, _init, body) {
      onRequest(url, Buffer.from(body ?? []).toString());
      throw new Error('No connection');
    }
    cancel() {}
  }
  class Path extends SharedObject {
    constructor(uri) {
      super();
      this.uri = uri;
    }
    validatePath() {}
  }
  return {
    EventEmitter: SharedObject,
    NativeModule: SharedObject,
    SharedRef: SharedObject,
    SharedObject,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: registry(
      calls,
      {
        NativeModulesProxy: null,
        AppStoreBilling: platform === 'ios' ? fakeStoreKit().module : null,
      },
      {
        ExponentConstants: { manifest: null, executionEnvironment: 'bare' },
        ExpoFetchModule: { NativeRequest },
        ExpoCrypto: { randomUUID },
        ExpoTaskManager: {
          __expo_module_name__: 'ExpoTaskManager',
          addListener: (...args) => calls.push({ method: 'ExpoTaskManager.addListener', args }),
        },
        ExpoLocalization: {
          getLocales: () => [
            { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', textDirection: 'ltr' },
          ],
          getCalendars: () => [
            { timeZone: 'Europe/Istanbul', uses24hourClock: true, firstWeekday: 2 },
          ],
        },
        FileSystem: {
          FileSystemFile: Path,
          FileSystemDirectory: Path,
          documentDirectory: 'file:///documents/',
          cacheDirectory: 'file:///cache/',
        },
      },
    ),
  };
}

/** The camera's native side, through Nitro: it takes every call, and never finishes starting. */
export const nitro = new Proxy(() => {}, {
  get(_target, member) {
    if (member === 'version') {
      return project.dependencies['react-native-nitro-modules'];
    }
    return typeof member === 'string' && member !== 'toJSON' ? nitro : undefined;
  },
  apply: () => nitro,
});
