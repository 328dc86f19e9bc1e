import { Timestamp } from 'firebase-admin/firestore';
import { lastDateOf, logOn } from '../../../libs/domain/history';
import { addDays, localDateAt, type LocalDate } from '../../../libs/domain/localDate';
import {
  followsOneMiss,
  lastGraceMonth,
  withGraces,
  type Visit,
} from '../../../libs/domain/premium/grace';
import { prayerLogId } from '../../../libs/domain/prayerLog';
import { streakOf, type StreakRecord } from '../../../libs/domain/streak';
import type { ServerContext } from '../core/context';
import type { Feature } from '../core/feature';
import { readMember } from '../core/members';
import { readHistory } from './readHistory';
import { readLogs } from './readLogs';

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

    const { logged, claimants } = await readLogs(db, transaction, {
      uid,
      date,
      history: before,
      mayHaveGrace: member.premiumUntil !== null,
    });
    const visits: Visit[] = claimants
      .flatMap(({ localDate, heldAt }) => (heldAt ? [{ date: localDate, at: heldAt }] : []))
      .concat(openedAt ? [{ date, at: openedAt }] : []);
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

    // A fast clock, or a change of zone that is still on its way, dates today's hold tomorrow.
    const today = localDateAt(now(), member.timeZone);
    const prayedOn = [addDays(today, 1), today].find(
      day => logOn(history, day) === 'prayed' && logOn(before, day) !== 'prayed',
    );
    for (const feature of features) {
      feature.onStreakChange?.(transaction, { uid, member, streak, prayedOn });
    }
  });
}

/** Gives the grace that holds made since `from` went without, because they arrived before news of a renewal. */
export async function settleSince(
  context: ServerContext,
  features: Feature[],
  uid: string,
  from: LocalDate,
) {
  const history = await readHistory(context.db, uid);
  for (let date = from; date <= (lastDateOf(history) ?? ''); date = addDays(date, 1)) {
    if (logOn(history, date) && followsOneMiss(history, date)) {
      await settleDay(context, features, uid, date);
    }
  }
}
