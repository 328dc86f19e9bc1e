import {
  EMPTY_HISTORY,
  lastDateOf,
  logOn,
  withLog,
  type History,
} from '../../../libs/domain/history';
import { localDateAt, type LocalDate } from '../../../libs/domain/localDate';
import { prayerLogId, type PrayerLog } from '../../../libs/domain/prayerLog';
import { streakOf, type StreakRecord } from '../../../libs/domain/streak';
import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { readMember } from '../core/members';

/**
 * Brings `streaks/uid` in line with one date's log. It reads the log itself rather than
 * trusting the event, so doubled and reordered triggers all end in the same document.
 */
export function settleDay(
  { db, now }: ServerContext,
  features: Feature[],
  uid: string,
  date: LocalDate,
) {
  return db.runTransaction(async transaction => {
    const streakRef = db.doc(`streaks/${uid}`);
    const [member, savedStreak, savedLog] = await Promise.all([
      readMember(db, uid, transaction),
      transaction.get(streakRef),
      transaction.get(db.doc(`prayerLogs/${prayerLogId(uid, date)}`)),
    ]);
    const before = (savedStreak.data() as History | undefined) ?? EMPTY_HISTORY;
    const log = savedLog.data() as PrayerLog | undefined;
    if (!member || !log || logOn(before, date) === log.kind) {
      return;
    }
    const history = withLog(before, date, log.kind);
    const streak: StreakRecord = {
      userId: uid,
      ...history,
      ...streakOf(history, lastDateOf(history) ?? date),
    };
    transaction.set(streakRef, streak);

    const today = localDateAt(now(), member.timeZone);
    const prayedToday = date === today && log.kind === 'prayed';
    for (const feature of features) {
      feature.onStreakChange?.(transaction, { uid, member, streak, today, prayedToday });
    }
  });
}
