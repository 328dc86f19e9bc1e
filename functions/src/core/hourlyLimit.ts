import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { refused } from '../../../libs/ports/errors';
import { docOf, readDoc } from './collections';
import type { ServerContext } from './feature';

/** How often one member has done one limited thing in one hour. */
export const hourlyUses = collection(
  'hourlyUses',
  v.object({ userId: v.string(), uses: v.number(), expiresAt: instant }),
);

interface HourlyLimit {
  name: string;
  perHour: number;
  refusal: string;
}

/**
 * Refuses a use past the limit, on every server instance alike. It counts before it checks, so
 * parallel calls cannot slip past. The function that it returns takes the use back.
 */
export async function countUse({ db, now }: ServerContext, userId: string, limit: HourlyLimit) {
  const hour = Math.floor(now() / HOUR_MS);
  const ref = docOf(db, hourlyUses, `${userId}_${limit.name}_${hour}`);
  const count = (change: number) =>
    ref.set(
      { userId, uses: FieldValue.increment(change), expiresAt: (hour + 1) * HOUR_MS },
      { merge: true },
    );
  await count(1);
  if (((await readDoc(ref))?.uses ?? 0) > limit.perHour) {
    throw refused(limit.refusal);
  }
  return () => count(-1);
}
