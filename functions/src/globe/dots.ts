import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { sharedPositionOf } from '../../../libs/domain/globe/sharing';
import { logOn } from '../../../libs/domain/history';
import { localDateAt, endOfDate, type LocalDate } from '../../../libs/domain/localDate';
import type { Position } from '../../../libs/domain/times/place';
import type { ServerContext } from '../core/context';
import { readMember } from '../core/members';
import { readHistory } from '../streak/readHistory';

/** A person on the globe, until their own midnight. */
interface Dot extends Position {
  until: Timestamp;
}

/**
 * The `globeDots/uid` document. Triggers only say what is wanted, so repeating one is harmless.
 * The job alone moves the tallies from what it counted to that.
 */
export interface DotRecord {
  wanted: Dot | null;
  counted?: Dot;
  pending: boolean;
}

export const dotsIn = (db: Firestore) => db.collection('globeDots');

export function dotFor(position: Position, today: LocalDate, timeZone: string): Dot {
  return { ...position, until: Timestamp.fromMillis(endOfDate(today, timeZone)) };
}

export function wantDot(db: Firestore, transaction: Transaction, uid: string, wanted: Dot | null) {
  const record: DotRecord = { wanted, pending: true };
  transaction.set(dotsIn(db).doc(uid), record, { merge: true });
}

/** Works the dot out from the member as they are now, whichever change led here. */
export function reviewDot({ db, now }: ServerContext, uid: string) {
  return db.runTransaction(async transaction => {
    const [member, history] = await Promise.all([
      readMember(db, uid, transaction),
      readHistory(db, uid, transaction),
    ]);
    if (!member) {
      return;
    }
    const position = sharedPositionOf(member);
    const today = localDateAt(now(), member.timeZone);
    const lit = position && logOn(history, today) === 'prayed';
    wantDot(db, transaction, uid, lit ? dotFor(position, today, member.timeZone) : null);
  });
}

/** Leaves what is still counted under a random id, for the job to take out. */
export function disownDot(db: Firestore, uid: string) {
  return db.runTransaction(async transaction => {
    const saved = await transaction.get(dotsIn(db).doc(uid));
    const counted = (saved.data() as DotRecord | undefined)?.counted;
    if (counted) {
      const record: DotRecord = { wanted: null, counted, pending: true };
      transaction.create(dotsIn(db).doc(), record);
    }
    transaction.delete(saved.ref);
  });
}
