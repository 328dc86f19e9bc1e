import { isDeepStrictEqual } from 'node:util';
import { EMPTY_HISTORY, lastDateOf, logOn } from '../../../libs/domain/history';
import { withArrival } from '../../../libs/domain/lateHolds';
import { addDays, type LocalDate } from '../../../libs/domain/localDate';
import { prayerLogId, prayerLogs, type PrayerLog } from '../../../libs/domain/prayerLog';
import {
  followsOneMiss,
  lastGraceMonth,
  withGraces,
  type Visit,
} from '../../../libs/domain/premium/grace';
import { streakOf, streaks, type StreakRecord } from '../../../libs/domain/streak';
import { dateFor, zoneDriftOf } from '../../../libs/domain/zoneDrift';
import { docOf, readDoc } from '../core/collections';
import type { Feature, ServerContext } from '../core/feature';
import { readHistory, readMember, updateMember } from '../core/members';
import { readLogs } from './readLogs';

/**
 * Adds one date's log to `streaks/uid`, and gives a grace day where one is due.
 * It reads the logs themselves rather than trusting an event, so doubled and reordered triggers
 * all end in the same document. `openedAt` is given when the cause is the app opening on that date.
 */
export function updateStreak(
  { db, now }: ServerContext,
  features: Feature[],
  uid: string,
  date: LocalDate,
  openedAt?: number,
) {
  return db.runTransaction(async transaction => {
    const [member, saved] = await Promise.all([
      readMember(db, uid, transaction),
      readDoc(docOf(db, streaks, uid), transaction),
    ]);
    if (!member) {
      return;
    }

    const before = saved ?? EMPTY_HISTORY;
    const { logged, graceCandidates } = await readLogs(db, transaction, {
      uid,
      date,
      history: before,
      mayHaveGrace: member.premiumUntil !== null,
    });
    const visits: Visit[] = graceCandidates
      .flatMap(({ localDate, heldAt }) => (heldAt ? [{ date: localDate, at: heldAt }] : []))
      .concat(openedAt ? [{ date, at: openedAt }] : []);
    const graced = withGraces(logged, member, visits);
    if (graced === before) {
      return;
    }

    const graces = [...new Set(visits.map(visit => addDays(visit.date, -1)))]
      .filter(localDate => logOn(graced, localDate) !== logOn(logged, localDate))
      .map((localDate): PrayerLog => ({ userId: uid, localDate, kind: 'grace', createdAt: now() }));
    const history = graces.reduce((noted, grace) => withArrival(noted, grace), graced);
    const streak: StreakRecord = {
      userId: uid,
      ...history,
      ...streakOf(history, lastDateOf(history) ?? date),
      arrivalsChecked: saved?.arrivalsChecked ?? true,
    };

    const savedDrift = member.zoneDrift ?? null;
    const { heldAt, utcOffsetMinutes = 0 } =
      graceCandidates.find(log => log.localDate === lastDateOf(history)) ?? {};
    member.zoneDrift = heldAt
      ? zoneDriftOf({ heldAt, utcOffsetMinutes }, member.timeZone)
      : savedDrift;
    // A fast clock, or a change of zone that is still on its way, dates today's hold tomorrow.
    const today = dateFor(member, now());
    const prayedOn = [addDays(today, 1), today].find(
      day => logOn(history, day) === 'prayed' && logOn(before, day) !== 'prayed',
    );
    const change = { uid, member, streak, prayedOn };
    const prepared = await Promise.all(
      features.map(feature => feature.prepareStreakChange?.(transaction, change)),
    );

    transaction.set(docOf(db, streaks, uid), streak);
    for (const grace of graces) {
      transaction.create(docOf(db, prayerLogs, prayerLogId(uid, grace.localDate)), grace);
    }
    if (lastGraceMonth(history) !== lastGraceMonth(before)) {
      updateMember(db, transaction, uid, { graceMonthUsed: lastGraceMonth(history) });
    }
    if (!isDeepStrictEqual(member.zoneDrift, savedDrift)) {
      updateMember(db, transaction, uid, { zoneDrift: member.zoneDrift });
    }
    prepared.forEach(write => write?.());
    features.forEach(feature => feature.onStreakChange?.(transaction, change));
  });
}

/** Gives any grace that holds since `from` missed because they arrived before the renewal was known. */
export async function grantGraceSince(
  context: ServerContext,
  features: Feature[],
  uid: string,
  from: LocalDate,
) {
  const history = await readHistory(context.db, uid);
  for (let date = from; date <= (lastDateOf(history) ?? ''); date = addDays(date, 1)) {
    if (logOn(history, date) && followsOneMiss(history, date)) {
      await updateStreak(context, features, uid, date);
    }
  }
}
