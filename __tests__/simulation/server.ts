import { Timestamp } from 'firebase-admin/firestore';
import { createApi } from '../../functions/src/core/api';
import { readMember } from '../../functions/src/core/members';
import { EMPTY_HISTORY } from '../../libs/domain/history';
import { PAGE_SIZE } from '../../libs/domain/journal/paging';
import { reflectionFromStored } from '../../libs/domain/journal/reflection';
import { EMPTY_SUMMARY } from '../../libs/domain/journal/summary';
import { isolatedProject } from '../support/project';

/**
 * The real handlers on a clock of our own. Security rules use the real clock, so the few direct
 * writes that they guard are made here instead, and their triggers wait in a queue.
 */
export function simulatedServer() {
  const project = isolatedProject();
  const { db } = project;
  const triggers = [];
  let api;

  const own = (collection, uid) => db.collection(collection).where('userId', '==', uid);
  const reflectionsIn = async query =>
    (await query.get()).docs.map(found => reflectionFromStored(found.id, found.data()));

  return {
    ...project,
    setTime(time) {
      project.setTime(time);
      // Rate limits run on the real clock, so each new moment gets fresh ones.
      api = createApi(
        project,
        project.features.flatMap(feature => feature.handlers ?? []),
      );
    },
    call: (uid, endpoint, input) =>
      api(JSON.parse(JSON.stringify({ endpoint: endpoint.name, uid, input })), { uid, token: {} }),
    updateMember: (uid, choices) => db.doc(`users/${uid}`).update(choices),

    async sendHold(uid, hold) {
      const ref = db.doc(`prayerLogs/${uid}_${hold.localDate}`);
      if ((await ref.get()).get('kind') !== 'prayed') {
        await ref.set({
          ...hold,
          userId: uid,
          kind: 'prayed',
          heldAt: Timestamp.fromMillis(hold.heldAt),
          createdAt: Timestamp.fromMillis(project.now()),
        });
        triggers.push([uid, hold.localDate]);
      }
    },

    /** Delivers some of the waiting triggers, out of order, and leaves some to come again. */
    async deliverTriggers(random, share) {
      for (let count = Math.round(triggers.length * share); count > 0; count--) {
        const [trigger] = triggers.splice(Math.floor(random() * count), 1);
        await project.deliverLog(...trigger);
        if (share < 1 && random() < 0.3) {
          triggers.push(trigger);
        }
      }
    },

    /** What a phone can listen to. */
    views: {
      member: uid => readMember(db, uid),
      async history(uid) {
        const { start, days } = (await project.read(`streaks/${uid}`)) ?? EMPTY_HISTORY;
        return { start, days };
      },
      summary: async uid => (await project.read(`journals/${uid}`)) ?? EMPTY_SUMMARY,
      firstPage: uid =>
        reflectionsIn(
          own('reflections', uid)
            .orderBy('localDate', 'desc')
            .orderBy('createdAt', 'desc')
            .limit(PAGE_SIZE),
        ),
    },

    everythingOf: async uid => ({
      logs: (await own('prayerLogs', uid).get()).docs.map(log => log.data()),
      reflections: await reflectionsIn(own('reflections', uid)),
      streak: await project.read(`streaks/${uid}`),
    }),
  };
}
