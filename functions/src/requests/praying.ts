import { FieldValue } from 'firebase-admin/firestore';
import { addDays, type LocalDate } from '../../../libs/domain/localDate';
import { prayerRequests } from '../../../libs/domain/requests/request';
import { dateFor } from '../../../libs/domain/zoneDrift';
import { addActivity } from '../core/activity';
import { docOf, readDoc, toUpdate } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readMatesRequest, requestPages, requestPrayers, requestRef } from './records';

/**
 * Counts once for each of the member's own dates. Only their own record is locked, and the
 * counts are increments, so a whole congregation can tap at once.
 */
export async function countPrayer(
  { db, now }: ServerContext,
  caller: Caller,
  requestId: string,
  tappedOn: LocalDate,
) {
  const { uid, member } = caller;
  const { request } = await readMatesRequest(db, caller, requestId);
  const today = dateFor(member, now());
  const yesterday = addDays(today, -1);
  // A tap that waited offline must not use up today's, nor may a phone count as many past days as it likes.
  const isLate = tappedOn < today && dateFor(member, request.createdAt) < today;
  const date = isLate ? yesterday : today;

  const isCounted = await db.runTransaction(async transaction => {
    const ref = docOf(db, requestPrayers, uid);
    const { prayedOn = {} } = (await readDoc(ref, transaction)) ?? {};
    if ((prayedOn[requestId] ?? '') >= date) {
      return false;
    }
    const recent = Object.entries(prayedOn).filter(([, prayed]) => prayed >= addDays(today, -2));
    transaction.set(ref, { prayedOn: { ...Object.fromEntries(recent), [requestId]: date } });
    const one = FieldValue.increment(1);
    transaction.update(
      requestRef(db, requestId),
      toUpdate(prayerRequests, { prayerCount: one, revision: one, changedAt: now() }),
    );
    for (const groupId of request.groupIds) {
      const prayersSince = { [requestId]: one };
      transaction.set(docOf(db, requestPages, groupId), { prayersSince }, { merge: true });
    }
    return true;
  });

  // Also on a repeat, in case the first try was cut off here.
  await addActivity(db, request.authorId, {
    id: `${requestId}~${uid}~${date}`,
    kind: 'prayedForRequest',
    actorId: uid,
    actorName: member.displayName,
    createdAt: now(),
  });
  return request.prayerCount + Number(isCounted);
}
