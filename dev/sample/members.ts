import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/core/context';
import { searchProfileOf } from '../../libs/domain/community/nameSearch';
import { EMPTY_HISTORY, lastDateOf, withLog } from '../../libs/domain/history';
import { addDays, DAY_MS, HOUR_MS, localDateAt, startOfDate } from '../../libs/domain/localDate';
import type { Member } from '../../libs/domain/member';
import { holdAt, prayerLogId } from '../../libs/domain/prayerLog';
import { streakOf } from '../../libs/domain/streak';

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

  await auth.createUser({ uid, email, password: SAMPLE_PASSWORD });
  const batch = db.batch();
  batch.set(db.doc(`users/${uid}`), {
    displayName,
    timeZone,
    tradition: null,
    isPrivate: true,
    premiumUntil: premiumUntil && Timestamp.fromMillis(premiumUntil),
    createdAt: Timestamp.fromMillis(createdAt),
    ...rest,
  });
  batch.set(db.doc(`profiles/${uid}`), searchProfileOf(displayName));
  batch.set(db.doc(`prayerSettings/${uid}`), { userId: uid });
  if (dates.length > 0) {
    // Written before the logs, so that their triggers find nothing left to do.
    batch.set(db.doc(`streaks/${uid}`), {
      userId: uid,
      ...history,
      ...streakOf(history, lastDateOf(history) ?? today),
    });
  }
  await batch.commit();

  const logs = db.batch();
  for (const date of dates) {
    const hold = holdAt(Math.min(now(), startOfDate(date, timeZone) + 7 * HOUR_MS), timeZone);
    const heldAt = Timestamp.fromMillis(hold.heldAt);
    logs.set(db.doc(`prayerLogs/${prayerLogId(uid, date)}`), {
      ...hold,
      userId: uid,
      kind: 'prayed',
      heldAt,
      createdAt: heldAt,
    });
  }
  await logs.commit();
  return { uid, email, password: SAMPLE_PASSWORD, displayName, today };
}
