import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { devServerDeps } from '../../dev/functions/deps';
import { createMember } from '../../dev/sample/members';
import { createApi } from '../../functions/src/core/api';
import { readMember } from '../../functions/src/core/members';
import { createFeatures } from '../../functions/src/features';
import { updateStreak } from '../../functions/src/streak/updateStreak';
import { holdAt, prayerLogId } from '../../libs/domain/prayerLog';
import { DEMO_PROJECT, LOOPBACK, portsFrom } from '../../scripts/support/project';

/** Not parsed with a schema, so that a test sees any field that should not be there. */
const withMillis = data =>
  Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      value instanceof Timestamp ? value.toMillis() : value,
    ]),
  );

function connect(projectId, adapters = _deps => ({})) {
  let fixedTime = null;
  const standard = devServerDeps(projectId, () => fixedTime ?? Date.now());
  const deps = { ...standard, ...adapters(standard) };
  const { db } = deps;
  const features = createFeatures(deps);
  const api = createApi(
    deps,
    features.flatMap(feature => feature.handlers ?? []),
  );

  const server = {
    ...deps,
    projectId,
    features,
    api,
    /** Stops the handlers' clock at a time; with none, lets it run again. */
    setTime(time) {
      fixedTime = time ? new Date(time).getTime() : null;
    },
    member: sketch => createMember(deps, sketch),
    call: (uid, endpoint, input = {}) =>
      api(
        { endpoint: endpoint.name, uid, input },
        { uid, token: { auth_time: deps.now() / 1000 } },
      ),
    async read(path) {
      const data = (await db.doc(path).get()).data();
      return data ? withMillis(data) : null;
    },
    /** Writes a log as the app would, and gives its date. */
    async writeHold(uid, time = deps.now()) {
      const hold = holdAt(new Date(time).getTime(), (await readMember(db, uid)).timeZone);
      await db.doc(`prayerLogs/${prayerLogId(uid, hold.localDate)}`).set({
        ...hold,
        userId: uid,
        kind: 'prayed',
        heldAt: Timestamp.fromMillis(hold.heldAt),
        createdAt: Timestamp.fromMillis(deps.now()),
      });
      return hold.localDate;
    },
    deliverLog: (uid, date) => updateStreak(deps, features, uid, date),
    pray: async (uid, time) => server.deliverLog(uid, await server.writeHold(uid, time)),
    /** Updates `users/uid` and delivers its trigger. */
    async changeMember(uid, fields) {
      const before = await readMember(db, uid);
      await db.doc(`users/${uid}`).update(fields);
      const change = { uid, before, after: await readMember(db, uid) };
      await Promise.all(features.map(feature => feature.onMemberChange?.(change)));
    },
    runJob: name => features.find(feature => feature.jobs?.[name]).jobs[name].run(),
  };
  return server;
}

/**
 * The real handlers in this process, over a database of their own. No trigger fires by itself
 * there, so the caller decides what is delivered, how often and in what order.
 * `adapters(deps)` may replace any of the stand-ins.
 */
export const isolatedProject = adapters => connect(`demo-${randomUUID().slice(0, 8)}`, adapters);

const askHub = action =>
  fetch(
    `http://${LOOPBACK}:${portsFrom(process.env.DAYWICK_PORT).hub}/functions/${action}BackgroundTriggers`,
    { method: 'PUT' },
  );

let live;

/** The project that the app talks to, whose triggers do fire. It is shared, so make your own members. */
export function liveProject() {
  live ??= {
    ...connect(DEMO_PROJECT),
    /** For a benchmark's bulk data. It silences triggers for everyone, so tests must not use it. */
    async withoutTriggers(work) {
      await askHub('disable');
      return work().finally(() => askHub('enable'));
    },
  };
  return live;
}
