import { setTimeout as sleep } from 'node:timers/promises';
import { unreachable } from '../../libs/ports/errors';
import { followAccounts } from '../../libs/redux/session/followAccounts';
import { testDevice } from '../support/device';

const never = new Promise(() => {});
// Features outside the simulation ask, and are never answered.
const silence = () =>
  Object.assign(() => {}, { then: () => never, catch: () => never, finally: () => never });
const withSilentRest = given => new Proxy(given, { get: (_given, name) => given[name] ?? silence });

/** The real store, outbox and session, on a phone that loses replies and can die between any two steps. */
export function simulatedPhone(server, random) {
  const hardware = testDevice(server.now);
  let run = null;
  let account = null;
  let requestsInFlight = 0;

  /** Every read, write, request and reply is a step, and any one may be the run's last. */
  function step(of) {
    if (of === run && --of.stepsLeft < 0) {
      phone.kill();
    }
    return of === run;
  }

  async function overNetwork(of, work) {
    if (!step(of) || !phone.isOnline()) {
      throw unreachable();
    }
    requestsInFlight++;
    const answer = await work().finally(() => requestsInFlight--);
    phone.stale = true;
    if (!step(of) || random() < phone.replyLoss) {
      throw unreachable('timeout');
    }
    return answer;
  }

  function backendFor(of, uid) {
    const ask =
      work =>
      (...input) =>
        overNetwork(of, () => work(uid, ...input));
    const watch = view => observer => {
      const listener = { read: () => server.views[view](uid), observer };
      of.listeners.add(listener);
      phone.stale = true;
      return () => of.listeners.delete(listener);
    };
    const backend = {
      call: ask(server.call),
      practice: {
        watchMember: watch('member'),
        watchHistory: watch('history'),
        updateMember: ask(server.updateMember),
        sendHold: ask(server.sendHold),
      },
      journal: withSilentRest({
        watchSummary: watch('summary'),
        watchFirstPage: watch('firstPage'),
        readPage: ask(server.views.firstPage),
      }),
    };
    return new Proxy(backend, { get: (_backend, name) => backend[name] ?? withSilentRest({}) });
  }

  const phone = {
    ...hardware.controls,
    replyLoss: 0,
    stale: false,
    kills: 0,
    session: () => (typeof run?.session === 'object' ? run.session : null),

    launch(stepsLeft) {
      const { device, die } = hardware.boot();
      const of = (run = { die, stepsLeft, listeners: new Set() });
      hardware.controls.interceptStorage(async () => step(of));
      const services = hardware.withQuietRest({
        ...device,
        auth: {
          watch(listener) {
            of.tellAccount = listener;
            listener(account);
          },
        },
        backendFor: uid => backendFor(of, uid),
        setNetworkEnabled() {},
      });
      followAccounts(services, state => (of === run ? (of.session = state) : state.close?.()));
    },

    kill() {
      const [of, session] = [run, phone.session()];
      run = null;
      phone.kills += Number(of !== null);
      of?.die();
      // Only to stop its timers: nothing of it reaches the disk or the network any more.
      queueMicrotask(() => session?.close());
    },

    /** Brings the app to the front as this account, launching it if it is not running. */
    openAs(uid, stepsLeft = Infinity) {
      account = { uid, email: null, provider: 'password' };
      if (run) {
        run.stepsLeft = stepsLeft;
        run.tellAccount(account);
        phone.resume();
      } else {
        phone.setForeground(true);
        phone.launch(stepsLeft);
      }
    },

    /** Waits until the app has done all that it is going to, and has heard what the server now holds. */
    async settle() {
      for (let calmTicks = 0; calmTicks < 2; calmTicks++) {
        await sleep(1);
        if (requestsInFlight > 0 || run?.session === 'opening') {
          calmTicks = -1;
        } else if (phone.stale && run && phone.isOnline()) {
          phone.stale = false;
          calmTicks = -1;
          const { listeners } = run;
          await Promise.all(
            [...listeners].map(async listener => {
              const value = await listener.read();
              if (listeners.has(listener) && listener.heard !== JSON.stringify(value)) {
                listener.heard = JSON.stringify(value);
                listener.observer.next(value);
              }
            }),
          );
        }
      }
    },
  };
  return phone;
}
