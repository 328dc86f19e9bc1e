import { Timestamp } from 'firebase-admin/firestore';
import { createApi } from '../../functions/src/core/api';
import { readMember } from '../../functions/src/core/members';
import { parseRecord, toDocument } from '../../libs/domain/collection';
import { reflections } from '../../libs/domain/journal/reflection';
import { users } from '../../libs/domain/member';
import { prayerLogs } from '../../libs/domain/prayerLog';
import { refused } from '../../libs/ports/errors';
import { isolatedProject } from '../support/project';

export const START = Date.parse('2027-01-20T00:00Z');

const SIMULATED = ['users', 'prayerLogs', 'streaks', 'journals', 'groupSignals'];

/**
 * The real handlers on a clock of our own. Security rules use the real clock, so the few direct
 * writes that they guard are made here instead, and their triggers wait in a queue.
 */
export function simulatedServer() {
  const project = isolatedProject();
  const { db } = project;
  const triggers = [];
  let api;

  const lateRequests = [];

  async function get(from, id) {
    const data = SIMULATED.includes(from.name) && (await db.doc(`${from.name}/${id}`).get()).data();
    return data ? parseRecord(from, id, data) : null;
  }

  async function list(from, { where, orderBy = [], limit = 10_000 }) {
    let query = db.collection(from.name).limit(limit);
    for (const [field, test, value] of where) {
      const stored = toDocument(from, { [field]: value }, Timestamp.fromMillis);
      query = query.where(field, test, stored[field]);
    }
    orderBy.forEach(
      ([field, way]) => (query = query.orderBy(field === 'id' ? '__name__' : field, way)),
    );
    return (await query.get()).docs.map(found => parseRecord(from, found.id, found.data()));
  }

  function write(into, id, fields) {
    const dated = fields.createdAt ? { ...fields, createdAt: project.now() } : fields;
    return db
      .doc(`${into.name}/${id}`)
      .set(toDocument(into, dated, Timestamp.fromMillis), { merge: true });
  }

  const backendFor = uid => ({
    get,
    list,
    ping: async () => {},
    call: (endpoint, input) =>
      api(JSON.parse(JSON.stringify({ endpoint: endpoint.name, uid, input })), { uid, token: {} }),
    async set(logs, id, log) {
      if ((await get(logs, id))?.kind === 'prayed') {
        throw refused('denied');
      }
      await write(logs, id, log);
      // A few never run.
      triggers.push(random => random() > 0.1 && project.deliverLog(uid, log.localDate));
    },
    async transact(work) {
      const writes = [];
      const result = await work({ get, merge: (...change) => writes.push(change) });
      await Promise.all(writes.map(change => write(...change)));
      return result;
    },
  });

  const server = {
    ...project,
    setTime(time) {
      project.setTime(time);
      // Rate limits run on the real clock, so each new moment gets fresh ones.
      api = createApi(
        project,
        project.features.flatMap(feature => feature.handlers ?? []),
      );
    },
    backendFor,
    /** A call that changes the member's record. Its trigger is retried, so it does run in the end. */
    async callChangingMember(uid, endpoint, input) {
      const before = await readMember(db, uid);
      await backendFor(uid).call(endpoint, input);
      const change = { uid, before, after: await readMember(db, uid) };
      triggers.push(() =>
        Promise.all(project.features.map(feature => feature.onMemberChange?.(change))),
      );
    },
    landLater: request => lateRequests.push(request),

    /** Lands some of the requests that hung, out of order. Nobody hears their answers. */
    async landLateRequests(random, share) {
      for (let count = Math.round(lateRequests.length * share); count > 0; count--) {
        const [request] = lateRequests.splice(Math.floor(random() * count), 1);
        await request().catch(error => expect(error.failure).toBe('refused'));
      }
    },

    /** Delivers some of the waiting triggers, out of order. Some come again. */
    async deliverTriggers(random, share) {
      for (let count = Math.round(triggers.length * share); count > 0; count--) {
        const [trigger] = triggers.splice(Math.floor(random() * count), 1);
        await trigger(random);
        if (share < 1 && random() < 0.3) {
          triggers.push(trigger);
        }
      }
    },

    everythingOf: async uid => ({
      member: await get(users, uid),
      logs: await list(prayerLogs, { where: [['userId', '==', uid]] }),
      reflections: await list(reflections, { where: [['userId', '==', uid]] }),
      streak: await project.read(`streaks/${uid}`),
    }),
  };
  server.setTime(START);
  return server;
}
