import { shallowEqual } from 'react-redux';
import { parseRecord } from '../../libs/domain/collection';
import { failed, ServiceError, unreachable } from '../../libs/ports/errors';

/** The reason of every server error that the simulation makes up. */
export const OUTAGE = 'simulatedOutage';

const FAULTS = ['hangs', 'errors', ...Array(12).fill(null)];

const parsed = (from, found) =>
  Array.isArray(found)
    ? found.map(one => parsed(from, one))
    : found && parseRecord(from, found.id, found);

/** One phone's line to the server. Requests, replies and listeners' news wait in it, and pass one another. */
export function unreliableLine({ server, luck, count, trace }, thread, isOnline) {
  const { mirror } = server;
  const requests = [];
  const replies = [];
  const listeners = new Set();
  let faults = {};

  function backendFor(uid, step) {
    const send = (part, name, land, mayLandLate = false) =>
      new Promise((resolve, reject) => {
        const fault = faults[part];
        if (!step() || !isOnline()) {
          return reject(unreachable());
        }
        if (fault === 'errors') {
          count('serverErrors');
          return reject(failed(OUTAGE));
        }
        const isLost = fault === 'hangs' || luck.chance(faults.replyLoss ?? 0);
        count(fault ?? 'lostReplies', Number(isLost));
        const reply = deliver =>
          replies.push(() => {
            trace(isLost ? '  no reply:' : '  reply:', name);
            return step() && !isLost ? deliver() : reject(unreachable('timeout'));
          });
        if (fault === 'hangs' && mayLandLate) {
          server.landLater(land);
          return reply();
        }
        requests.push(() =>
          land().then(
            answer => reply(() => resolve(answer)),
            error =>
              error instanceof ServiceError ? reply(() => reject(error)) : Promise.reject(error),
          ),
        );
      });

    const reading = read => (from, what) =>
      send('firestore', from.name, async () => parsed(from, read(from.name, what)));

    const watching = read => (from, what, observer) => {
      const listener = { from, observer, read: () => read(from.name, what) };
      listeners.add(listener);
      return () => listeners.delete(listener);
    };

    async function transact(work) {
      const commit = await server.beginTransaction(work);
      const committed = await send('firestore', 'commit', commit, true);
      return committed ? committed.result : transact(work);
    }

    return {
      transact,
      get: reading(mirror.get),
      list: reading(mirror.list),
      watch: watching(mirror.get),
      watchList: watching(mirror.list),
      ping: () => send('firestore', 'ping', async () => {}),
      set: (...write) => send('firestore', 'log', () => server.setLog(...write), true),
      // The real adapter lets an ordered call end before it sends the next.
      call: (to, input) =>
        send('functions', to.name, () => server.call(uid, to, input), !to.ordered),
    };
  }

  function tell(listener) {
    trace('  news:', listener.from.name);
    if (faults.firestore === 'errors') {
      listeners.delete(listener);
      listener.observer.error?.(failed(OUTAGE));
    } else {
      listener.heard = listener.read();
      listener.observer.next(parsed(listener.from, listener.heard));
    }
  }

  const hasNews = listener => !shallowEqual(listener.heard, listener.read());

  return {
    backendFor,
    /** Whether a phone at rest has heard all that its listeners ask for. */
    isHearing: () => isOnline() && !faults.firestore,
    mend: () => (faults = {}),
    spoil() {
      faults = { firestore: luck.pick(FAULTS), functions: luck.pick(FAULTS), replyLoss: 0.15 };
      trace('  line:', isOnline() ? JSON.stringify(faults) : 'offline');
    },

    /** Lets one waiting thing through, and says whether there was any. */
    async advance() {
      const behind = isOnline() && faults.firestore !== 'hangs' && [...listeners].find(hasNews);
      const next = luck.pick(
        [
          requests.length > 0 && (() => luck.draw(requests)()),
          replies.length > 0 && (() => thread.run(luck.draw(replies))),
          behind && (() => thread.run(() => tell(behind))),
        ].filter(Boolean),
      );
      await next?.();
      return !!next;
    },

    /** What was sent still lands. Its replies are heard only when the app next runs. */
    async suspend() {
      while (requests.length > 0) {
        await luck.draw(requests)();
      }
      count('lateReplies', replies.length);
    },
  };
}
