import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../libs/domain/localDate';
import { refused } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/context';
import { groupIdWithCode } from './records';

const MISSES_AN_HOUR = 10;

/** The group that a code opens. Misses are counted in Firestore, so every server instance sees them. */
export async function lookUpCode({ db, now }: ServerContext, uid: string, code: string) {
  const hour = Math.floor(now() / HOUR_MS);
  const ref = db.doc(`codeGuesses/${uid}_${hour}`);
  const countMisses = (change: number) =>
    ref.set(
      {
        userId: uid,
        misses: FieldValue.increment(change),
        expiresAt: Timestamp.fromMillis((hour + 1) * HOUR_MS),
      },
      { merge: true },
    );

  // A guess is a miss until it proves right, so a burst of them cannot outrun the count.
  await countMisses(1);
  if ((await ref.get()).get('misses') > MISSES_AN_HOUR) {
    throw refused('tooManyGuesses');
  }
  const groupId = await groupIdWithCode(db, code);
  if (!groupId) {
    throw refused('groupNotFound');
  }
  await countMisses(-1);
  return groupId;
}
