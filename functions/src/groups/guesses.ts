import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import type { Group } from '../../../libs/domain/groups/group';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { refused } from '../../../libs/ports/errors';
import { docOf, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember } from '../core/members';
import { groupWithCode } from './records';

const MISSES_AN_HOUR = 10;

/** How many wrong codes one member has tried in one hour. */
export const codeGuesses = collection(
  'codeGuesses',
  v.object({ userId: v.string(), misses: v.number(), expiresAt: instant }),
);

async function isBarred({ db }: ServerContext, { roster, ownerId }: Group, uid: string) {
  return !Object.hasOwn(roster, uid) && (await readMember(db, ownerId))?.blockedIds.includes(uid);
}

/**
 * The group with this invite code. Misses are counted in Firestore, so every server instance sees
 * them. To someone whom the owner has blocked, the code is a miss like any other.
 */
export async function lookUpCode(context: ServerContext, uid: string, code: string) {
  const { db, now } = context;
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
  const group = await groupWithCode(db, code);
  if (!group || (await isBarred(context, group, uid))) {
    throw refused('groupNotFound');
  }
  await countMisses(-1);
  return group;
}
