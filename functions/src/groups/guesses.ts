import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { refused } from '../../../libs/ports/errors';
import { docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { groupIdWithCode } from './records';

const MISSES_AN_HOUR = 10;

/** How many wrong codes one member has tried in one hour. */
export const codeGuesses = collection(
  'codeGuesses',
  v.object({ userId: v.string(), misses: v.number(), expiresAt: instant }),
);

/** The id of the group with this invite code. Misses are counted in Firestore, so every server instance sees them. */
export async function lookUpCode({ db, now }: ServerContext, uid: string, code: string) {
  const hour = Math.floor(now() / HOUR_MS);
  const ref = docOf(db, codeGuesses, `${uid}_${hour}`);
  const countMisses = (change: number) =>
    ref.set(
      {
        userId: uid,
        misses: FieldValue.increment(change),
        expiresAt: (hour + 1) * HOUR_MS,
      },
      { merge: true },
    );

  // Count a miss first and undo it on success, so that parallel guesses cannot get past the limit.
  await countMisses(1);
  if (((await readDoc(ref))?.misses ?? 0) > MISSES_AN_HOUR) {
    throw refused('tooManyGuesses');
  }
  const groupId = await groupIdWithCode(db, code);
  if (!groupId) {
    throw refused('groupNotFound');
  }
  await countMisses(-1);
  return groupId;
}
