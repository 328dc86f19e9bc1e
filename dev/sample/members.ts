import { randomUUID } from 'node:crypto';
import { docOf } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/feature';
import { profiles, searchProfileOf } from '../../libs/domain/community/nameSearch';
import { EMPTY_HISTORY, lastDateOf, withLog } from '../../libs/domain/history';
import { addDays, DAY_MS, HOUR_MS, localDateAt, startOfDate } from '../../libs/domain/localDate';
import { users, type Member } from '../../libs/domain/member';
import { holdAt, prayerLogId, prayerLogs } from '../../libs/domain/prayerLog';
import { streakOf, streaks } from '../../libs/domain/streak';
import { prayerSettings } from '../../libs/domain/times/settings';

export const SAMPLE_PASSWORD = 'candlelight';

export interface MemberSketch extends Partial<Member> {
  uid?: string;
  email?: string;
  /** Gives thirty more days of Premium, where `premiumUntil` says nothing else. */
  premium?: boolean;
  /** 0 is today in the member's zone. */
  prayedDaysAgo?: number[];
}

/** `from` to `to`, both included. */
export const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** An onboarded member with a past, as the app and functions would have left them. */
export async function createMember({ db, auth, now }: ServerContext, sketch: MemberSketch = {}) {
  const {
    uid = randomUUID().replace(/-/g, ''),
    email = `${uid}@example.test`,
    premium = false,
    premiumUntil = premium ? now() + 30 * DAY_MS : null,
    prayedDaysAgo = [],
    createdAt = now() - Math.max(0, ...prayedDaysAgo) * DAY_MS,
    displayName = 'Sam Rivers',
    timeZone = 'UTC',
    ...rest
  } = sketch;
  const today = localDateAt(now(), timeZone);
  const dates = prayedDaysAgo.map(daysAgo => addDays(today, -daysAgo));
  const history = dates.reduce((built, date) => withLog(built, date, 'prayed'), EMPTY_HISTORY);

  await auth.createUser({ uid, email, emailVerified: true, password: SAMPLE_PASSWORD });
  const batch = db.batch();
  const fields = {
    displayName,
    timeZone,
    tradition: null,
    isPrivate: true,
    premiumUntil,
    createdAt,
    ...rest,
  };
  // A merge may leave fields out, as the app does with those that only the server writes.
  batch.set(docOf(db, users, uid), fields, { merge: true });
  batch.set(docOf(db, profiles, uid), { id: uid, ...searchProfileOf(displayName) });
  batch.set(docOf(db, prayerSettings, uid), { userId: uid }, { merge: true });
  if (dates.length > 0) {
    // Written before the logs, so that their triggers find nothing left to do.
    batch.set(docOf(db, streaks, uid), {
      userId: uid,
      ...history,
      ...streakOf(history, lastDateOf(history) ?? today),
      arrivalsChecked: true,
    });
  }
  await batch.commit();

  const logs = db.batch();
  for (const date of dates) {
    const hold = holdAt(Math.min(now(), startOfDate(date, timeZone) + 7 * HOUR_MS), timeZone);
    logs.set(docOf(db, prayerLogs, prayerLogId(uid, date)), {
      ...hold,
      userId: uid,
      kind: 'prayed',
      createdAt: hold.heldAt,
    });
  }
  await logs.commit();
  return { uid, email, password: SAMPLE_PASSWORD, displayName, today };
}
