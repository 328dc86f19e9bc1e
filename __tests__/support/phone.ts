import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { emulatedClients } from '../../dev/emulatedCloud';
import { portsFrom } from '../../scripts/support/project';
import { unreachable } from '../../libs/ports/errors';
import { followAccounts } from '../../libs/redux/session/followAccounts';
import { firebaseCloud } from '../../src/services/firebase';
import { testDevice } from './device';
import { liveProject } from './project';
import { RETRIES } from './retries';

/** Repeats a check until it passes. */
export async function eventually(check, timeout = 30_000) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(25);
    }
  }
}

/** The whole app but its screens: the real store, outbox and Firebase adapters, on the emulators. */
function createPhone(deviceParts) {
  const hardware = testDevice();
  let session;
  let login;
  let running;

  const phone = {
    ...hardware.controls,
    select: selector => selector(session.store.getState()),
    dispatch: action => session.store.dispatch(action),

    async launch() {
      const { device, die } = hardware.boot();
      const clients = emulatedClients(
        portsFrom(process.env.DAYWICK_PORT),
        inMemoryPersistence,
        randomUUID(),
      );
      const cloud = firebaseCloud(clients, { ...device, ...deviceParts });
      // Stands for the sign-in that Firebase keeps on a real phone.
      if (login) {
        await cloud.auth.signIn(login);
      }
      phone.services = hardware.withQuietRest({
        ...device,
        ...deviceParts,
        ...cloud,
        setNetworkEnabled: enabled => cloud.setNetworkEnabled(enabled && phone.isOnline()),
        backendFor(uid) {
          const backend = cloud.backendFor(uid);
          return {
            ...backend,
            call: (...args) =>
              phone.isOnline() ? backend.call(...args) : Promise.reject(unreachable()),
          };
        },
      });
      session = 'opening';
      const stop = followAccounts(phone.services, state => (session = state));
      running = async () => {
        die();
        stop();
        await session.close?.();
        await terminate(clients.db);
        await deleteApp(clients.db.app);
      };
      await eventually(() => expect(session).not.toBe('opening'));
    },

    /** Nothing reaches storage from here on, as when the system ends the process. */
    async kill() {
      await running?.();
      running = null;
    },

    async restart() {
      await phone.kill();
      await phone.launch();
    },

    async signIn(member) {
      login = member;
      await phone.services.auth.signIn(member);
      await eventually(() => {
        expect(session.account.uid).toBe(member.uid);
        expect(phone.select(state => state.practice)).toMatchObject({
          member: {},
          history: expect.anything(),
        });
        expect(phone.select(state => state.practice.lastServerTime)).toBeGreaterThan(0);
      });
    },

    async signOut() {
      login = null;
      await session.signOut();
      await eventually(() => expect(session).toBe('signedOut'));
    },
  };
  return phone;
}

/** Phones, and the emulated project with live triggers that they talk to. Call it once, at the top of a file. */
export function testPhones() {
  const server = liveProject();
  const phones = [];
  setLogLevel('silent');
  jest.retryTimes(RETRIES, { logErrorsBeforeRetry: true });
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.kill())));
  afterAll(() => server.db.terminate());
  return {
    ...server,
    /** A launched phone, signed in as `member`. `deviceParts` replace the parts that a test cares about. */
    async phoneOf(member, deviceParts = {}) {
      const phone = createPhone(deviceParts);
      phones.push(phone);
      await phone.launch();
      await phone.signIn(member);
      return phone;
    },
  };
}
