import { randomUUID } from 'node:crypto';
import { storeBilling } from '../../src/services/phone/storeBilling';

function testSignal() {
  const listeners = new Set();
  let value = true;
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach(listener => listener(next));
    },
    watch(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}

// Serves both as a promise of nothing and as a function that stops nothing.
const nothing = () => {
  const done = Promise.resolve();
  return Object.assign(() => {}, {
    then: done.then.bind(done),
    catch: done.catch.bind(done),
    finally: done.finally.bind(done),
  });
};
const quietService = new Proxy({}, { get: () => nothing });

/** A phone's clock, signals and disk, which outlast any one run of the app. */
export function testDevice(baseTime = Date.now) {
  const disk = new Map();
  const online = testSignal();
  const foreground = testSignal();
  let clockShift = 0;
  let timeZone = 'UTC';
  let languages = ['en-GB'];
  let beforeStorage = async _operation => {};

  return {
    online,
    controls: {
      disk,
      isOnline: online.get,
      setOnline: online.set,
      setForeground: foreground.set,
      resume() {
        foreground.set(false);
        foreground.set(true);
      },
      setClock(time) {
        clockShift = new Date(time).getTime() - baseTime();
      },
      setTimeZone(zone) {
        timeZone = zone;
      },
      setLanguages(...tags) {
        languages = tags;
      },
      /** Runs before each 'read' or 'write', to slow it down or make it fail. */
      interceptStorage(intercept = async () => {}) {
        beforeStorage = intercept;
      },
    },

    /** One run of the app. After `die`, its writes no longer reach the disk. */
    boot() {
      let alive = true;
      const after =
        (operation, act) =>
        async (...args) => {
          await beforeStorage(operation, ...args);
          return alive ? act(...args) : undefined;
        };
      const device = {
        online,
        foreground,
        newId: randomUUID,
        billing: storeBilling(null),
        languages: { preferred: () => languages, declare() {} },
        clock: {
          now: () => baseTime() + clockShift,
          timeZone: () => timeZone,
          uses24Hours: () => true,
          firstWeekday: () => 1,
        },
        storage: {
          getItem: after('read', key => disk.get(key) ?? null),
          getAllKeys: after('read', () => [...disk.keys()]),
          setItem: after('write', (key, value) => disk.set(key, value)),
          removeItem: after('write', key => disk.delete(key)),
        },
      };
      return { device, die: () => (alive = false), isAlive: () => alive };
    },

    /** Fills in every service that a test did not give with one whose methods do nothing. */
    withQuietRest: services =>
      new Proxy(services, { get: (given, name) => given[name] ?? quietService }),
  };
}
