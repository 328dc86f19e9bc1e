import { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { createApi } from '../../functions/src/core/api';
import { parseSnapshot } from '../../functions/src/core/collections';
import { firestorePhotos } from '../../functions/src/journal/firestorePhotos';
import { parseRecord, toDocument } from '../../libs/domain/collection';
import { users } from '../../libs/domain/member';
import { SERVER_TIME } from '../../libs/ports/backend';
import { isRefusal, refused } from '../../libs/ports/errors';
import { LOOPBACK } from '../../scripts/support/project';
import { isolatedProject } from '../support/project';
import { mirrorOf } from './mirror';

export const START = Date.parse('2027-01-20T00:00Z');

/** By collection. */
const TRIGGERS = {
  prayerLogs: 'onPrayerLog',
  feedPosts: 'onFeedPost',
  rosterSignals: 'onRosterSignal',
};

/** One run in ten of these is dropped for good. The rest are retried until they have run. */
const DROPPED = ['onPrayerLog', 'onRosterSignal'];

/** The emulator's cost is by the request, so what a transaction reads at once goes in one. */
function readingTogether(transaction) {
  const get = transaction.get.bind(transaction);
  let batch = null;
  transaction.get = async ref => {
    if (!(ref instanceof DocumentReference)) {
      return get(ref);
    }
    const { refs, found } = (batch ??= {
      refs: [],
      found: Promise.resolve().then(() => {
        batch = null;
        return transaction.getAll(...refs);
      }),
    });
    const index = refs.push(ref) - 1;
    return (await found)[index];
  };
  return transaction;
}

const overWire = value => JSON.parse(JSON.stringify(value ?? null));

/**
 * The real handlers and triggers on a clock of our own, one at a time. Security rules use the real
 * clock, so the few direct writes that they guard are made here instead.
 */
export function simulatedServer({ luck, count, trace }) {
  const project = isolatedProject(deps => firestorePhotos(deps, `http://${LOOPBACK}`));
  const { db, features } = project;
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (update, options) =>
    runTransaction(transaction => update(readingTogether(transaction)), options);
  project.setTime(START);

  const mirror = mirrorOf(db);
  const handlers = features.flatMap(feature => feature.handlers ?? []);
  const functions = Object.assign({}, ...features.map(feature => feature.functions));
  const oneAtATime = pLimit(1);
  const triggers = [];
  const lateRequests = [];

  function queueTrigger({ collection, id, before, after }) {
    const queue = (name, run) => triggers.push(() => turn(`${name} ${id}`, run));
    const name = TRIGGERS[collection];
    if (collection === users.name && before) {
      const [was, is] = [before, after].map(snapshot => parseSnapshot(users, snapshot));
      queue('onMemberChange', async () => {
        for (const feature of features) {
          await feature.onMemberChange?.({ uid: id, before: was, after: is });
        }
      });
    } else if (DROPPED.includes(name) && luck.chance(0.1)) {
      count('droppedTriggers');
    } else if (name) {
      queue(name, () => functions[name].run({ params: { id }, data: { before, after } }));
    }
  }

  const turn = (label, work) =>
    oneAtATime(async () => {
      trace('  server:', label);
      try {
        return await work();
      } finally {
        (await mirror.catchUp()).forEach(queueTrigger);
      }
    });

  function commit(writes) {
    const batch = db.batch();
    for (const [into, id, fields] of writes) {
      const dated = Object.entries(fields).map(([field, value]) => [
        field,
        value === SERVER_TIME ? project.now() : value,
      ]);
      const document = toDocument(into, Object.fromEntries(dated), Timestamp.fromMillis);
      batch.set(db.doc(`${into.name}/${id}`), document, { merge: true });
    }
    return batch.commit();
  }

  const server = {
    mirror,
    now: project.now,
    setTime: project.setTime,
    /** A model that follows what has reached the server sets this. */
    onCall(_call) {},

    /** Makes what was there before the story began, whose triggers ran long ago. */
    async prepare(make) {
      const made = await make(project);
      await mirror.catchUp();
      return made;
    },
    newMember: async () => (await server.prepare(() => project.member({ uid: luck.hex(28) }))).uid,
    runJob: name => turn(name, () => project.runJob(name)),

    call: (uid, { name }, input) =>
      turn(`${name} by ${uid} ${JSON.stringify(input)}`, async () => {
        // Rate limits run on the real clock, so each call gets fresh ones.
        const api = createApi(project, [handlers.find(({ endpoint }) => endpoint.name === name)]);
        server.onCall({ name, uid, input });
        return overWire(await api(overWire({ endpoint: name, uid, input }), { uid, token: {} }));
      }),

    setLog: (logs, id, log) =>
      turn(`log ${id}`, async () => {
        if (mirror.get(logs.name, id)?.kind === 'prayed') {
          throw refused('denied');
        }
        await commit([[logs, id, log]]);
      }),

    /** Runs a phone's transaction up to its commit, which gives null if what it read has since changed. */
    async beginTransaction(work) {
      const reads = [];
      const writes = [];
      const result = await work({
        async get(from, id) {
          const found = mirror.get(from.name, id);
          reads.push(() => mirror.get(from.name, id) === found);
          return found && parseRecord(from, id, found);
        },
        merge: (...write) => writes.push(write),
      });
      return () =>
        turn(`commit ${JSON.stringify(writes.map(write => write.slice(1)))}`, async () => {
          const isCurrent = reads.every(isUnchanged => isUnchanged());
          await (isCurrent && writes.length > 0 && commit(writes));
          return isCurrent ? { result } : null;
        });
    },

    hasRunEveryTrigger: () => triggers.length === 0,
    landLater: request => lateRequests.push(request),

    /** Lands this share of the requests that hung and of the waiting triggers, out of order. Some triggers come again. */
    async catchUp(share = 1) {
      const kept = queue => Math.round(queue.length * (1 - share));
      for (const left = kept(lateRequests); lateRequests.length > left;) {
        await luck
          .draw(lateRequests)()
          .catch(error => isRefusal(error) || Promise.reject(error));
      }
      const again = [];
      for (const left = kept(triggers); triggers.length > left;) {
        const trigger = luck.draw(triggers);
        await trigger();
        if (share < 1 && luck.chance(0.3)) {
          again.push(trigger);
        }
      }
      triggers.push(...again);
    },

    /** The emulator slows as its data piles up. */
    async close() {
      await db.terminate();
      const documents = `projects/${project.projectId}/databases/(default)/documents`;
      await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${documents}`, {
        method: 'DELETE',
      });
    },
  };
  return server;
}
