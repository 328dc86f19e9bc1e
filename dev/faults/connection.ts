import pTimeout from 'p-timeout';
import { control } from '../controls';
import { network } from '../standIns/world';

const SLOW_MS = 5_000;
const MODES = ['works', 'hangs', 'is slow', 'fails', 'errors', 'loses replies'] as const;

type Mode = (typeof MODES)[number];

export const SERVICES = ['auth', 'firestore', 'functions'] as const;

type Service = (typeof SERVICES)[number];

const modes = {
  auth: control('auth', 'Auth', MODES),
  firestore: control('firestore', 'Firestore', MODES),
  functions: control('functions', 'Functions', MODES),
};

const ERRORS: Partial<Record<Mode, { code: number; status: string; message: string }>> = {
  fails: { code: 503, status: 'UNAVAILABLE', message: 'The service is currently unavailable.' },
  errors: { code: 500, status: 'INTERNAL', message: 'Internal error encountered.' },
};

/** What the service answers in place of doing the work, in its own shape of JSON. */
function errorReply(service: Service) {
  const error = ERRORS[modes[service].get()];
  if (!error) {
    return null;
  }
  const { code, status, message } = error;
  const shapes = {
    auth: { ...error, errors: [{ message, domain: 'global', reason: 'backendError' }] },
    firestore: error,
    functions: { status, message: status },
  };
  return { status: code, body: JSON.stringify({ error: shapes[service] }) };
}

export const isOffline = () => network.get() === 'offline';

export const networkError = () => new TypeError('Network request failed');

/** One request's way to a service and back, as the dev controls have it. */
export function connectTo(service: Service) {
  const mode = modes[service];
  let isReplyLost = false;

  function watchControls(listener: () => void) {
    const stops = [mode.watch(listener), network.watch(listener)];
    return () => stops.forEach(stop => stop());
  }

  const waitWhile = (waiting: Mode) =>
    new Promise<void>(resolve => {
      const stop = watchControls(check);
      function check() {
        if (mode.get() !== waiting || isOffline()) {
          stop();
          resolve();
        }
      }
      check();
    });

  return {
    /** Resolves when the request may leave, or with the error reply that it gets instead. */
    async beforeRequest() {
      await pTimeout(waitWhile('is slow'), { milliseconds: SLOW_MS, message: false });
      await waitWhile('hangs');
      if (isOffline()) {
        throw networkError();
      }
      isReplyLost = mode.get() === 'loses replies';
      return errorReply(service);
    },

    /** Resolves when the next part of the reply may arrive. A lost reply ends as a dropped connection. */
    async beforeReply() {
      await waitWhile('hangs');
      isReplyLost ||= mode.get() === 'loses replies';
      await waitWhile('loses replies');
      if (isReplyLost || isOffline()) {
        throw networkError();
      }
    },

    /** Tells an open stream when the network or the service goes down. */
    onDropped: (listener: () => void) =>
      watchControls(() => (isOffline() || errorReply(service)) && listener()),
  };
}

export type Connection = ReturnType<typeof connectTo>;
