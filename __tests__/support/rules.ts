import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, Timestamp } from 'firebase/firestore';
import { DAY_MS } from '../../libs/domain/localDate';

export const daysFromNow = days => Timestamp.fromMillis(Date.now() + days * DAY_MS);

/** How long ago everyone here signed in. */
export const SIGNED_IN_DAYS = 5;

export const userRecord = fields => ({
  displayName: 'Sam Rivers',
  tradition: null,
  timeZone: 'UTC',
  isPrivate: true,
  createdAt: daysFromNow(-400),
  ...fields,
});

/** firestore.rules over a database of the test file's own. Call it once, at the top of a file. */
export function testRules(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  let environment;
  const clients = new Map();
  setLogLevel('silent');
  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());
  return {
    /** Firestore as this member sees it; null is signed out. */
    as(uid) {
      if (!clients.has(uid)) {
        clients.set(
          uid,
          (uid
            ? environment.authenticatedContext(uid, {
                auth_time: daysFromNow(-SIGNED_IN_DAYS).seconds,
              })
            : environment.unauthenticatedContext()
          ).firestore(),
        );
      }
      return clients.get(uid);
    },
    /** Empties the database, then writes documents by path, past the rules. */
    async reset(documents = {}) {
      await environment.clearFirestore();
      await environment.withSecurityRulesDisabled(context => {
        const db = context.firestore();
        return Promise.all(
          Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)),
        );
      });
    },
  };
}
