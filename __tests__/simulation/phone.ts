import assert from 'node:assert';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../libs/domain/localDate';
import { unreachable } from '../../libs/ports/errors';
import { selectUnsentCount } from '../../libs/redux/core/outbox/outboxSlice';
import { watchAccounts } from '../../libs/redux/session/watchAccounts';
import { features } from '../../src/features';
import { testDevice } from '../support/device';
import { appThread } from './appThread';
import { OUTAGE, unreliableLine } from './line';
import { checkSaved } from './saved';
import { START } from './server';

const CLOCK_ERRORS = [365 * DAY_MS, 3 * HOUR_MS, -61 * MINUTE_MS, -DAY_MS, -START];
const EVENT_MS = 10;
const MOST_EVENTS = 5000;

export const andSave =
  action =>
  (dispatch, _getState, { saveNow }) => {
    dispatch(action);
    return saveNow();
  };

/** The real store, outbox and session, on a phone with a bad connection that can die between any two steps. */
export function simulatedPhone(world) {
  const { server, luck, count, trace } = world;
  const hardware = testDevice(server.now);
  const { controls } = hardware;
  // Some phones' uptime stops while they sleep, so they must check their clock on every visit.
  const thread = appThread(luck.pick([awake => awake, () => server.now() - START]));
  const line = unreliableLine(world, thread, controls.isOnline);
  const name = luck.hex(3);
  const photoFiles = new Map();
  const photosTaken = new Set();
  const crashes = [];
  let run = null;
  let account = null;
  let checked = null;
  /** What must be true of the server as soon as the app counts nothing as unsent. */
  let claims = [];

  const session = () => (typeof run?.session === 'object' ? run.session : null);
  const state = () => session()?.store.getState();

  function kill() {
    trace('  killed');
    const last = session();
    run?.die();
    run = null;
    // Only to stop its timers: nothing of it reaches the disk or the network any more.
    queueMicrotask(() => last?.close());
  }

  function photoFolder(step) {
    const at = work => async (uid, key, jpeg) => step() && work(`${uid}/${key ?? ''}`, key, jpeg);
    return {
      write: at((path, key, jpeg) => photosTaken.add(key) && photoFiles.set(path, jpeg)),
      read: at(path => photoFiles.get(path) ?? null),
      list: at(folder => [...photoFiles.keys()].flatMap(path => path.split(folder)[1] ?? [])),
      remove: at(path => photoFiles.delete(path)),
    };
  }

  function launch(stepsLeft) {
    const { device, die } = hardware.boot();
    const of = (run = { die, stepsLeft });

    /** Every read, write, request and reply is a step, and any one may be the run's last. */
    function step() {
      if (of === run && --of.stepsLeft < 0) {
        count('kills');
        kill();
      }
      return of === run;
    }

    const stepping = work => async (key, value) => {
      step();
      return (await work(key, value)) ?? (work === device.storage.getAllKeys ? [] : null);
    };
    const services = hardware.withQuietRest({
      ...device,
      newId: luck.uuid,
      storage: Object.fromEntries(
        Object.entries(device.storage).map(([method, work]) => [method, stepping(work)]),
      ),
      unsentPhotos: photoFolder(step),
      pictures: { reencode: async jpeg => jpeg, async clearCache() {} },
      crashReports: {
        identify() {},
        report: error => of === run && !String(error).includes(OUTAGE) && crashes.push(error),
      },
      auth: {
        recheck: async () => ({}),
        serverTime: async () =>
          controls.isOnline() ? server.now() : Promise.reject(unreachable()),
        watch(listener) {
          of.tellAccount = listener;
          listener(account);
        },
      },
      backendFor: uid => line.backendFor(uid, step),
      findDeleted: async () => [],
      setNetworkEnabled() {},
    });
    watchAccounts(features, services, {
      onChange: next => (of === run ? (of.session = next) : next.close?.()),
    });
  }

  /** Brings the app to the front as this account, launching it if it is not running. */
  function openAs(uid, stepsLeft = Infinity) {
    trace(`${uid} opens phone ${name}`);
    account = { uid, email: null, provider: 'password' };
    if (run) {
      run.stepsLeft = stepsLeft;
      run.tellAccount(account);
      controls.resume();
    } else {
      controls.setForeground(true);
      launch(stepsLeft);
    }
  }

  function check() {
    assert.ifError(crashes[0]);
    if (session() && state() !== checked) {
      checked = state();
      checkSaved(server.mirror, account.uid, state(), photosTaken);
      if (selectUnsentCount(state()) === 0) {
        claims.splice(0).forEach(claim => claim());
      }
    }
  }

  /** Lets up to `most` things happen. With no limit, the app has then done all that it is going to. */
  async function settle(most = Infinity) {
    for (let events = 0; events < most; events++) {
      assert(events < MOST_EVENTS, 'The app never comes to rest');
      await thread.wait(EVENT_MS);
      check();
      if (!(await line.advance())) {
        return;
      }
    }
  }

  /** Long enough for the app's first retries. */
  async function linger() {
    await settle();
    await thread.wait(2_000);
    await settle();
  }

  async function connect(uid) {
    line.mend();
    await thread.run(() => {
      openAs(uid);
      controls.setOnline(true);
    });
    await linger();
  }

  async function putAway() {
    claims = [];
    await thread.run(() => controls.setForeground(false));
    await line.suspend();
  }

  async function visitWithBadLuck(uid, work) {
    await thread.run(() => {
      if (luck.chance(0.2)) {
        controls.setOnline(!controls.isOnline());
      }
      openAs(uid, luck.chance(0.3) ? luck.below(60) : Infinity);
      line.spoil();
    });
    await settle(luck.chance(0.2) ? luck.below(6) : Infinity);
    await work({ isClockWrong: false });
    await (luck.chance(0.1) ? linger() : settle(luck.chance(0.2) ? luck.below(4) : Infinity));
  }

  /** The clock goes wrong while the phone is offline, and is put right after it has reconnected. */
  async function visitWithWrongClock(uid, work) {
    const error = luck.pick(CLOCK_ERRORS);
    count('wrongClocks');
    await connect(uid);
    await thread.run(() => controls.setOnline(false));
    trace('  clock off by', error);
    controls.setClock(server.now() + error);
    await work({ isClockWrong: true });
    await connect(uid);
    controls.setClock(server.now());
    await connect(uid);
  }

  return {
    disk: controls.disk,
    /** Base64, by `uid/photoKey`. */
    photoFiles,
    state,
    setTimeZone: controls.setTimeZone,
    switchOff: () => thread.run(kill),

    /** The store and the disk as one text, without JSON's escapes. */
    contents: () => (JSON.stringify(state()) + [...controls.disk].join()).replaceAll('\\', ''),

    async visit(uid, work) {
      count('visits');
      await (luck.chance(0.05) ? visitWithWrongClock : visitWithBadLuck)(uid, work);
      await putAway();
    },

    /** A visit on which nothing goes wrong, so everything is sent. */
    async visitInPeace(uid, work = () => {}) {
      await connect(uid);
      assert.equal(selectUnsentCount(state()), 0, 'Work is left unsent on a good connection');
      await work();
      await putAway();
    },

    /**
     * Does some of the acts, each `[likelihood, act]` under the name that it is counted by. An act
     * gives the model's receipts, which are called only if the app lived to say that it was saved.
     */
    async act(acts, describe) {
      for (const [figure, [likelihood, act]] of Object.entries(acts)) {
        const acting = session();
        if (!state()?.member.record || !luck.chance(likelihood)) {
          continue;
        }
        await thread.run(async () => {
          const promised = [];
          const tools = { ...world, ...acting.store, onceSent: claim => promised.push(claim) };
          const situation = describe(tools);
          const receipts = situation && (await act({ ...tools, ...situation }));
          if (receipts && session() === acting) {
            trace('  saved:', figure);
            receipts.forEach(accept => accept());
            claims.push(...promised);
            count(figure);
          }
        });
        check();
        await settle(luck.below(3));
      }
    },

    /** Has live queries on screen until the phone is at rest. Says whether it is then up to date. */
    async look(queriesOf) {
      const looking = session();
      const heard = new Map();
      const start = query =>
        looking.store.dispatch(
          query({ next: () => heard.set(query, true), error: () => heard.set({}, false) }),
        );
      const queries = state()?.member.record ? queriesOf(state()) : [];
      const stops = await thread.run(() => queries.map(start));
      await settle();
      await thread.run(() => stops.forEach(stop => stop()));
      return (
        session() === looking &&
        line.isHearing() &&
        queries.length > 0 &&
        queries.every(query => heard.has(query)) &&
        [...heard.values()].every(Boolean)
      );
    },
  };
}
