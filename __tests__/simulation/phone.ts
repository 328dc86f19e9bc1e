import { setTimeout as sleep } from 'node:timers/promises';
import { unreachable } from '../../libs/ports/errors';
import { watchAccounts } from '../../libs/redux/session/watchAccounts';
import { features } from '../../src/features';
import { testDevice } from '../support/device';
import { unreliableBackend } from './backend';

const FAULTS = ['hangs', 'errors', ...Array(12).fill(null)];

export const andSave =
  action =>
  (dispatch, _getState, { saveNow }) => {
    dispatch(action);
    return saveNow();
  };

/** The real store, outbox and session, on a phone with a bad connection that can die between any two steps. */
export function simulatedPhone(server, random) {
  const hardware = testDevice(server.now);
  let run = null;
  let account = null;

  /** Every read, write, request and reply is a step, and any one may be the run's last. */
  function step(of) {
    if (of === run && --of.stepsLeft < 0) {
      phone.kill();
    }
    return of === run;
  }

  const phone = {
    ...hardware.controls,
    replyLoss: 0,
    /** By part of the server: 'hangs' or 'errors'. */
    faults: {},
    faultsMet: 0,
    requestsInFlight: 0,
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
          recheck: async () => ({}),
          serverTime: async () => (phone.isOnline() ? server.now() : Promise.reject(unreachable())),
          watch(listener) {
            of.tellAccount = listener;
            listener(account);
          },
        },
        backendFor: uid =>
          unreliableBackend(
            { server, phone, listeners: of.listeners, step: () => step(of), random },
            uid,
          ),
        setNetworkEnabled() {},
      });
      watchAccounts(features, services, {
        onChange: state => (of === run ? (of.session = state) : state.close?.()),
      });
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

    async openWithBadLuck(uid) {
      const fault = () => FAULTS[Math.floor(random() * FAULTS.length)];
      if (random() < 0.2) {
        phone.setOnline(!phone.isOnline());
      }
      phone.replyLoss = 0.15;
      phone.faults = { firestore: fault(), functions: fault() };
      phone.openAs(uid, random() < 0.3 ? Math.floor(random() * 40) : Infinity);
      await phone.settle();
    },

    async connect(uid) {
      Object.assign(phone, { replyLoss: 0, faults: {} });
      phone.openAs(uid);
      phone.setOnline(true);
      await phone.settle();
    },

    /** Waits until the app has done all that it is going to, and has heard what the server now holds. */
    async settle() {
      for (let calmTicks = 0; calmTicks < 2; calmTicks++) {
        await sleep(1);
        if (phone.requestsInFlight > 0 || run?.session === 'opening') {
          calmTicks = -1;
        } else if (phone.stale && run && phone.isOnline() && !phone.faults.firestore) {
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
