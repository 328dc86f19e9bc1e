import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { localDateAt } from '../../../libs/domain/localDate';
import { isPremiumAt } from '../../../libs/domain/member';
import { openDay } from '../../../libs/domain/openDay';
import type { PrayerLog } from '../../../libs/domain/prayerLog';
import type { ServerContext } from '../core/context';
import { deleteAll } from '../core/documents';
import { handle, type Feature } from '../core/feature';
import { applyMissedLogs } from './missedLogs';
import { settleDay } from './settleDay';

/** `listeners` are the features that hear of each change to a streak. */
export function streakFeature(context: ServerContext, listeners: Feature[]): Feature {
  const { db, now } = context;
  return {
    handlers: [
      handle(openDay, async (_input, { uid, member }) => {
        await applyMissedLogs(context, listeners, uid);
        const serverTime = now();
        if (isPremiumAt(member, serverTime)) {
          await settleDay(
            context,
            listeners,
            uid,
            localDateAt(serverTime, member.timeZone),
            serverTime,
          );
        }
        return { serverTime };
      }),
    ],
    functions: {
      // Writes, not only creates: a late hold turns a graced day into a prayed one.
      onPrayerLog: onDocumentWritten({ document: 'prayerLogs/{id}', retry: true }, async event => {
        const log = event.data?.after.data() as PrayerLog | undefined;
        if (log) {
          await settleDay(context, listeners, log.userId, log.localDate);
        }
      }),
    },
    async erase(uid) {
      await deleteAll(db.collection('prayerLogs').where('userId', '==', uid));
      await db.doc(`streaks/${uid}`).delete();
    },
  };
}
