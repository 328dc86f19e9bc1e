import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { emulatedClients } from '../../dev/emulatedCloud';
import { clockChecked, readTime } from '../../libs/redux/core/clock';
import { selectNotices } from '../../libs/redux/core/notices';
import { watchAccounts } from '../../libs/redux/session/watchAccounts';
import { features } from '../../src/features';
import { firebaseCloud } from '../../src/services/firebase';
import { testDevice } from './device';
import { createEmptyRecords } from './emptyRecords';
import { testNetwork } from './network';
import { liveProject } from './project';
import { retryOnEmulatorFault } from './retries';

/** Longer than the app takes to notice a hang, or to retry twice. */
const STALLED_AFTER_MS = 8_000;

/** The phones of the test that is running. */
const phones = [];

const reconnectPhones = () => phones.forEach(phone => phone.reconnectFirestore());

async function untilPassing(check, deadline) {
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

/** Repeats a check until it passes. */
export function eventually(check, timeout = 30_000) {
  // The emulator never tells a listener of a commit that was landing as it started. A new stream does.
  const reconnecting = setInterval(reconnectPhones, STALLED_AFTER_MS);
  return untilPassing(check, Date.now() + timeout).finally(() => clearInterval(reconnecting));
}

export const newLogin = () => ({ email: `${randomUUID()}@example.test`, password: 'long enough' });

export const diskOf = phone => [...phone.disk].join();

export const lastNoticeOn = phone => phone.select(selectNotices).at(-1);

export const noticesOn = phone => phone.select(selectNotices).map(notice => notice.text);

/** Waits until the phone's copy of the server's data reflects all of its work. */
export const allSent = phone =>
  eventually(() => expect(phone.select(state => state.outbox.entries)).toEqual({}));

/** The emulator's clock cannot be moved, so a long spell offline is lived through in the past. */
export function offlineSince(phone, time) {
  phone.setOnline(false);
  phone.setClock(time);
  phone.dispatch(clockChecked({ offset: 0, checkedAt: new Date(time).getTime() }));
  phone.dispatch(readTime());
}

/** The whole app but its screens: the real store, outbox and Firebase adapters, on the emulators. */
async function createPhone(deviceParts) {
  const hardware = testDevice();
  const network = await testNetwork(hardware.online);
  const appName = randomUUID();
  let session;
  let stopRun;
  let reconnect;

  const phone = {
    ...hardware.controls,
    network,
    /** What was sent to the crash reporter. */
    reported: [],
    revocations: [],
    session: () => session,
    select: selector => selector(session.store.getState()),
    dispatch: action => session.store.dispatch(action),

    async launch(watch = watchAccounts) {
      const { device, die, isAlive } = hardware.boot();
      const ports = Object.fromEntries(
        Object.entries(network).map(([name, { port }]) => [name, port]),
      );
      const clients = emulatedClients(ports, getReactNativePersistence(device.storage), appName);
      const cloud = firebaseCloud(clients, { ...device, ...deviceParts });
      let isEnabled = true;
      reconnect = () => [false, isEnabled].forEach(enabled => cloud.setNetworkEnabled(enabled));
      phone.services = hardware.withQuietRest({
        ...device,
        crashReports: {
          identify() {},
          report: error => isAlive() && phone.reported.push(error.message),
        },
        ...deviceParts,
        ...cloud,
        setNetworkEnabled: enabled =>
          cloud.setNetworkEnabled((isEnabled = enabled && phone.isOnline())),
      });
      session = 'opening';
      const stop = watch(features, phone.services, {
        onChange: state => (session = state),
        onRevoked: revocation => phone.revocations.push(revocation),
      });
      stopRun = async () => {
        die();
        reconnect = null;
        const hungUp = Promise.all([network.auth.hangUp(), network.functions.hangUp()]);
        stop();
        await session.close?.();
        await terminate(clients.db);
        await deleteApp(clients.db.app);
        await hungUp;
      };
      await eventually(() => expect(session).not.toBe('opening'));
    },

    /** Nothing reaches storage, the server or Sentry from here on, as when the system ends the process. */
    async kill() {
      await stopRun?.();
      stopRun = null;
    },

    /** Not during a hang, which the app must notice by itself. */
    reconnectFirestore: () => network.firestore.isHanging() || reconnect?.(),

    async restart() {
      await phone.kill();
      await phone.launch();
    },

    async signIn(member) {
      await phone.services.auth.signIn(member);
      await eventually(() => {
        expect(session.account.uid).toBe(member.uid);
        expect(session.store.getState()).toMatchObject({
          member: { record: { displayName: expect.any(String) } },
          history: { receivedOn: expect.any(String) },
          clock: { uptimeGap: expect.any(Number) },
        });
      });
    },

    async signOut() {
      await session.signOut();
      await eventually(() => expect(session).toBe('signedOut'));
    },

    async discard() {
      await phone.kill();
      Object.values(network).forEach(line => line.close());
    },
  };
  return phone;
}

/** Phones, and the emulated project with live triggers that they talk to. Call it once, at the top of a file. */
export function testPhones() {
  const server = liveProject();
  retryOnEmulatorFault({
    crashReports: () => phones.flatMap(phone => phone.reported),
    // The SDK takes it for an overloaded server, and would wait a minute.
    onGarbled: reconnectPhones,
  });
  beforeEach(() => {
    phones.length = 0;
  });
  afterEach(() => Promise.all(phones.map(phone => phone.discard())));
  afterAll(() => server.db.terminate());
  return {
    ...server,
    /** A launched phone, signed in as `member` if one is given. `deviceParts` replace the parts that a test cares about. */
    async phoneOf(member, deviceParts = {}) {
      const phone = await createPhone(deviceParts);
      phones.push(phone);
      await phone.launch();
      if (member) {
        await createEmptyRecords(server, member);
        await phone.signIn(member);
      }
      return phone;
    },
  };
}
