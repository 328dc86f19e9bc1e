import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { globeDots, type Dot } from '../../../libs/domain/globe/lights';
import { sharedPositionOf } from '../../../libs/domain/globe/sharing';
import { logOn, type History } from '../../../libs/domain/history';
import { addDays } from '../../../libs/domain/localDate';
import type { Member } from '../../../libs/domain/member';
import { dateFor, midnightFor } from '../../../libs/domain/zoneDrift';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readHistory, readMember } from '../core/members';

/** It lasts until the latest prayed date ends. After a move west, that can be a date still to come. */
export function dotFor(member: Member, history: History, now: number): Dot | null {
  const position = sharedPositionOf(member);
  const prayedOn = [2, 1, 0]
    .map(days => addDays(dateFor(member, now), days))
    .find(date => logOn(history, date) === 'prayed');
  return position && prayedOn ? { ...position, until: midnightFor(member, prayedOn) } : null;
}

/** Queues a dot for the next `publishGlobe`. Null takes the member off the globe. */
export function queueDot(db: Firestore, transaction: Transaction, uid: string, wanted: Dot | null) {
  transaction.set(docOf(db, globeDots, uid), { wanted, pending: true }, { merge: true });
}

/** Recomputes a member's dot from their current record and history. */
export function refreshDot({ db, now }: ServerContext, uid: string) {
  return db.runTransaction(async transaction => {
    const [member, history] = await Promise.all([
      readMember(db, uid, transaction),
      readHistory(db, uid, transaction),
    ]);
    if (member) {
      queueDot(db, transaction, uid, dotFor(member, history, now()));
    }
  });
}

/** Deletes a member's dot. If it is in the tallies, a copy under a random id lets the job subtract it. */
export function eraseDot(db: Firestore, uid: string) {
  return db.runTransaction(async transaction => {
    const ref = docOf(db, globeDots, uid);
    const counted = (await readDoc(ref, transaction))?.counted;
    if (counted) {
      transaction.create(collectionOf(db, globeDots).doc(), {
        wanted: null,
        counted,
        pending: true,
      });
    }
    transaction.delete(ref);
  });
}
