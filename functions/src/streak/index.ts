import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { isPremiumAt } from '../../../libs/domain/member';
import { openDay } from '../../../libs/domain/openDay';
import { prayerLogs } from '../../../libs/domain/prayerLog';
import { streaks } from '../../../libs/domain/streak';
import { dateFor } from '../../../libs/domain/zoneDrift';
import { deleteAll } from '../core/bulkWrites';
import { collectionOf, docOf, parseSnapshot, triggerPath } from '../core/collections';
import { handle, type Feature, type ServerContext } from '../core/feature';
import { applyMissedLogs } from './missedLogs';
import { grantGraceSince, updateStreak } from './updateStreak';

export function streakFeature(context: ServerContext, features: Feature[]): Feature {
  const { db, now } = context;
  return {
    handlers: [
      handle(openDay, async ({ prayedDays }, { uid, member }) => {
        await applyMissedLogs(context, features, uid, prayedDays);
        const openedAt = now();
        if (isPremiumAt(member, openedAt)) {
          await updateStreak(context, features, uid, dateFor(member, openedAt), openedAt);
        }
      }),
    ],
    functions: {
      // Writes, not only creates: a late hold turns a graced day into a prayed one.
      onPrayerLog: onDocumentWritten(
        { document: triggerPath(prayerLogs), retry: true },
        async event => {
          const log = parseSnapshot(prayerLogs, event.data?.after);
          if (log) {
            await updateStreak(context, features, log.userId, log.localDate);
          }
        },
      ),
    },
    onPremiumRenewed: (uid, from) => grantGraceSince(context, features, uid, from),
    async erase(uid) {
      await deleteAll(collectionOf(db, prayerLogs).where('userId', '==', uid));
      await docOf(db, streaks, uid).delete();
    },
  };
}
