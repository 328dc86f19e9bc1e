import { failed, unreachable } from '../../libs/ports/errors';

const PART_OF = {
  call: 'functions',
  get: 'firestore',
  list: 'firestore',
  set: 'firestore',
  transact: 'firestore',
  ping: 'firestore',
};

/** One run's line to the server. `step` counts a step of the run, and says whether the run is still alive. */
export function unreliableBackend({ server, phone, listeners, step, random }, uid) {
  const direct = server.backendFor(uid);

  async function overNetwork(part, work) {
    const fault = phone.faults[part];
    if (!step() || !phone.isOnline()) {
      throw unreachable();
    }
    if (fault) {
      phone.faultsMet++;
    }
    if (fault === 'errors') {
      throw failed('internal');
    }
    if (fault === 'hangs') {
      server.landLater(work);
      throw unreachable('timeout');
    }
    phone.requestsInFlight++;
    const answer = await work().finally(() => phone.requestsInFlight--);
    phone.stale = true;
    if (!step() || random() < phone.replyLoss) {
      throw unreachable('timeout');
    }
    return answer;
  }

  function listen(read, observer) {
    const listener = { read, observer };
    listeners.add(listener);
    phone.stale = true;
    return () => listeners.delete(listener);
  }

  const requests = Object.entries(PART_OF).map(([method, part]) => [
    method,
    (...input) => overNetwork(part, () => direct[method](...input)),
  ]);
  return {
    ...Object.fromEntries(requests),
    watch: (from, id, observer) => listen(() => direct.get(from, id), observer),
    watchList: (from, query, observer) => listen(() => direct.list(from, query), observer),
  };
}
