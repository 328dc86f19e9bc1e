import {
  doc,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import { searchProfileOf } from '../../../libs/domain/community/nameSearch';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';
import { MEMBER_DEFAULTS, memberFromStored } from '../../../libs/domain/member';
import { prayerLogId, type PrayerLog } from '../../../libs/domain/prayerLog';
import { isRefusal, unreachable } from '../../../libs/ports/errors';
import type { PracticeBackend } from '../../../libs/ports/practice';
import type { Connection } from './connection';
import { readDocument, watchDocument } from './documents';
import { orderedRequests, request } from './requests';

export function practiceBackend({ db, uid }: Connection): PracticeBackend {
  const userRef = doc(db, 'users', uid);
  const inOrder = orderedRequests();

  function batchNaming(displayName: string | undefined) {
    const batch = writeBatch(db);
    return displayName === undefined
      ? batch
      : batch.set(doc(db, 'profiles', uid), searchProfileOf(displayName));
  }

  return {
    watchMember: observer =>
      watchDocument<object>(userRef, {
        ...observer,
        next: data => observer.next(data && memberFromStored(data)),
      }),

    createMember: (introduction, followsPhone) =>
      request(
        batchNaming(introduction.displayName)
          .set(userRef, {
            ...introduction,
            isPrivate: MEMBER_DEFAULTS.isPrivate,
            createdAt: serverTimestamp(),
          })
          .set(doc(db, 'prayerSettings', uid), { userId: uid, followsPhone })
          .commit(),
      ),

    updateMember: choices =>
      request(batchNaming(choices.displayName).update(userRef, choices).commit()),

    amendMember: decide =>
      inOrder(() =>
        runTransaction(db, async transaction => {
          const saved = (await transaction.get(userRef)).data();
          const choices = saved && decide(memberFromStored(saved));
          if (choices) {
            transaction.update(userRef, choices);
          }
        }),
      ),

    watchHistory: observer =>
      watchDocument<History>(doc(db, 'streaks', uid), {
        ...observer,
        next: record =>
          observer.next(record ? { start: record.start, days: record.days } : EMPTY_HISTORY),
      }),

    async sendHold(hold) {
      const ref = doc(db, 'prayerLogs', prayerLogId(uid, hold.localDate));
      const log = {
        ...hold,
        userId: uid,
        kind: 'prayed',
        heldAt: Timestamp.fromMillis(hold.heldAt),
        createdAt: serverTimestamp(),
      };
      try {
        await request(setDoc(ref, log));
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        // The rules deny a replay just as they deny a bad hold. If they deny this read too, the owner is not signed in.
        const existing = await readDocument<PrayerLog>(ref).catch((cause: unknown) => {
          throw unreachable('network', cause);
        });
        if (existing?.kind !== 'prayed') {
          throw error;
        }
      }
    },
  };
}
