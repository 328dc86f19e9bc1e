import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { lastDateOf, logOn, withLog } from '../../../libs/domain/history';
import {
  addDays,
  daysBetween,
  localDateAt,
  monthOf,
  type LocalDate,
} from '../../../libs/domain/localDate';
import { lastGraceMonth, withGraces, type Visit } from '../../../libs/domain/premium/grace';
import { prayerLogId, type PrayerLog } from '../../../libs/domain/prayerLog';
import { fromStored } from '../../../libs/domain/stored';
import { streakOf, type StreakRecord } from '../../../libs/domain/streak';
import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { readMember } from '../core/members';
import { readHistory } from './readHistory';

async function readLogs(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  from: LocalDate,
  to: LocalDate,
) {
  const dates = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
  const found = await transaction.getAll(
    ...dates.map(date => db.doc(`prayerLogs/${prayerLogId(uid, date)}`)),
  );
  return found.flatMap(log => log.data() ?? []).map(data => fromStored<PrayerLog>(data));
}

/**
 * Brings `streaks/uid` in line with one date's log, and gives a grace day where one is due.
 * It reads the logs themselves rather than trusting an event, so doubled and reordered triggers
 * all end in the same document. `openedAt` is given when the cause is the app opening on that date.
 */
export function settleDay(
  { db, now }: ServerContext,
  features: Feature[],
  uid: string,
  date: LocalDate,
  openedAt?: number,
) {
  return db.runTransaction(async transaction => {
    const [member, before] = await Promise.all([
      readMember(db, uid, transaction),
      readHistory(db, uid, transaction),
    ]);
    if (!member) {
      return;
    }

    // Where a grace may be due, earlier logs whose triggers are still on their way have first claim on it.
    const mayNeedGrace = member.premiumUntil !== null && !logOn(before, addDays(date, -1));
    const logs = await readLogs(
      db,
      transaction,
      uid,
      mayNeedGrace ? addDays(`${monthOf(date)}-01`, -2) : date,
      date,
    );
    const unseen = logs.filter(log => logOn(before, log.localDate) !== log.kind);
    const visits: Visit[] = logs
      .filter(
        log =>
          log.localDate === date ||
          (unseen.includes(log) && monthOf(log.localDate) === monthOf(date)),
      )
      .flatMap(({ localDate, heldAt }) => (heldAt ? [{ date: localDate, at: heldAt }] : []))
      .concat(openedAt ? [{ date, at: openedAt }] : []);

    const logged = unseen.reduce((built, log) => withLog(built, log.localDate, log.kind), before);
    const history = withGraces(logged, member, visits);
    if (history === before) {
      return;
    }

    for (const localDate of new Set(visits.map(visit => addDays(visit.date, -1)))) {
      if (logOn(history, localDate) !== logOn(logged, localDate)) {
        const grace = {
          userId: uid,
          localDate,
          kind: 'grace',
          createdAt: Timestamp.fromMillis(now()),
        };
        transaction.create(db.doc(`prayerLogs/${prayerLogId(uid, localDate)}`), grace);
      }
    }
    if (lastGraceMonth(history) !== lastGraceMonth(before)) {
      transaction.update(db.doc(`users/${uid}`), { graceMonthUsed: lastGraceMonth(history) });
    }
    const streak: StreakRecord = {
      userId: uid,
      ...history,
      ...streakOf(history, lastDateOf(history) ?? date),
    };
    transaction.set(db.doc(`streaks/${uid}`), streak);

    const today = localDateAt(now(), member.timeZone);
    const prayedToday = logOn(history, today) === 'prayed' && logOn(before, today) !== 'prayed';
    for (const feature of features) {
      feature.onStreakChange?.(transaction, { uid, member, streak, today, prayedToday });
    }
  });
}
