import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { globeDots, type Dot } from '../../../libs/domain/globe/lights';
import { sharedPositionOf } from '../../../libs/domain/globe/sharing';
import { logOn } from '../../../libs/domain/history';
import type { LocalDate } from '../../../libs/domain/localDate';
import type { Position } from '../../../libs/domain/times/place';
import { dateFor, midnightFor, type MemberZone } from '../../../libs/domain/zoneDrift';
import { collectionOf, docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readHistory, readMember } from '../core/members';

export function dotFor(position: Position, today: LocalDate, member: MemberZone): Dot {
  return { ...position, until: midnightFor(member, today) };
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
    if (!member) {
      return;
    }
    const position = sharedPositionOf(member);
    const today = dateFor(member, now());
    const isShown = position && logOn(history, today) === 'prayed';
    queueDot(db, transaction, uid, isShown ? dotFor(position, today, member) : null);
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
