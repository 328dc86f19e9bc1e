import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { addDays, type LocalDate } from '../../../libs/domain/localDate';
import { prayerRequests } from '../../../libs/domain/requests/request';
import { dateFor } from '../../../libs/domain/zoneDrift';
import { addActivity } from '../core/activity';
import { docOf, readDoc, toUpdate } from '../core/collections';
import type { Caller, ServerContext } from '../core/feature';
import { readMatesRequest, requestPages, requestPrayers, requestRef } from './records';

/** Older taps count as this day's, or a phone could count as many past days as it likes. */
const REMEMBERED_DAYS = 30;

const later = (one: LocalDate, other: LocalDate) => (one > other ? one : other);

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
  const oldest = addDays(today, -REMEMBERED_DAYS);
  const first = later(oldest, dateFor(member, request.createdAt));
  const date = tappedOn < today ? later(tappedOn, first) : today;

  const { isCounted, entryId } = await db.runTransaction(async transaction => {
    const ref = docOf(db, requestPrayers, uid);
    const { taps = {} } = (await readDoc(ref, transaction)) ?? {};
    const last = taps[requestId];
    const counted = last ? [...(last.earlier ?? []), last.date] : [];
    if (last && counted.includes(date)) {
      return { ...last, isCounted: false };
    }
    const latest = counted.reduce(later, date);
    const earlier = [...counted, date].filter(one => one >= oldest && one < latest);
    const tap = { date: latest, earlier, entryId: randomUUID() };
    const recent = Object.entries(taps).filter(([, other]) => other.date >= oldest);
    transaction.set(ref, { taps: { ...Object.fromEntries(recent), [requestId]: tap } });
    const one = FieldValue.increment(1);
    transaction.update(
      requestRef(db, requestId),
      toUpdate(prayerRequests, { prayerCount: one, revision: one, changedAt: now() }),
    );
    for (const groupId of request.groupIds) {
      const prayersSince = { [requestId]: one };
      transaction.set(docOf(db, requestPages, groupId), { prayersSince }, { merge: true });
    }
    return { ...tap, isCounted: true };
  });

  // Also on a repeat, in case the first try was cut off here.
  await addActivity(db, request.authorId, {
    id: entryId,
    kind: 'prayedForRequest',
    actorId: uid,
    actorName: member.displayName,
    createdAt: now(),
  });
  return request.prayerCount + Number(isCounted);
}
