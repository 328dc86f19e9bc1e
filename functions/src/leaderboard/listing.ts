import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { History } from '../../../libs/domain/history';
import { scoresOf, type LeaderboardEntry } from '../../../libs/domain/leaderboard/scores';
import { localDateAt, endOfDate, MINUTE_MS } from '../../../libs/domain/localDate';
import { isPremiumAt, type Member } from '../../../libs/domain/member';
import { refused } from '../../../libs/ports/errors';
import type { ServerContext } from '../core/context';
import { readMember } from '../core/members';
import { readHistory } from '../streak/readHistory';

const RESCORED_AT_ONCE = 50;
/** A choice dated further ahead than this came from a wrong clock, and must not block later ones. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Writes or removes a member's entry. When it next needs a look is kept in a document apart,
 * because that instant would tell readers their time zone or when their subscription ends.
 */
export function writeListing(
  { db, now }: ServerContext,
  transaction: Transaction,
  uid: string,
  member: Member | null,
  history: History,
) {
  const entryRef = db.doc(`leaderboard/${uid}`);
  const turnoverRef = db.doc(`leaderboardTurnovers/${uid}`);
  if (!member?.publicOnLeaderboard || !isPremiumAt(member, now())) {
    transaction.delete(entryRef).delete(turnoverRef);
    return;
  }
  const today = localDateAt(now(), member.timeZone);
  const midnight = endOfDate(today, member.timeZone);
  const entry: LeaderboardEntry = {
    displayName: member.displayName,
    ...scoresOf(member, history, today),
  };
  transaction.set(entryRef, entry);
  transaction.set(turnoverRef, {
    dueAt: Timestamp.fromMillis(Math.min(midnight, member.premiumUntil ?? midnight)),
  });
}

/** Brings a member's entry in line with their records as they are now. */
export function relist(context: ServerContext, uid: string) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const member = await readMember(db, uid, transaction);
    writeListing(context, transaction, uid, member, await readHistory(db, uid, transaction));
  });
}

/** The choice and the entry change in one commit, so opting out takes effect at the next read. */
export function chooseListing(
  context: ServerContext,
  uid: string,
  publicOnLeaderboard: boolean,
  chosenAt = context.now(),
) {
  const { db, now } = context;
  return db.runTransaction(async transaction => {
    const member = await readMember(db, uid, transaction);
    if (!member) {
      throw refused('noAccount');
    }
    const savedAt = member.chosenAt.publicOnLeaderboard;
    if (savedAt !== undefined && savedAt > chosenAt && savedAt <= now() + CLOCK_TOLERANCE_MS) {
      return;
    }
    if (publicOnLeaderboard && !isPremiumAt(member, now())) {
      throw refused('premiumRequired');
    }
    const history = await readHistory(db, uid, transaction);
    transaction.update(db.doc(`users/${uid}`), {
      publicOnLeaderboard,
      'chosenAt.publicOnLeaderboard': chosenAt,
    });
    writeListing(context, transaction, uid, { ...member, publicOnLeaderboard }, history);
  });
}

/** Rescores everyone whose midnight has passed, and drops everyone whose Premium has ended. */
export async function turnOver(context: ServerContext) {
  const due = context.db
    .collection('leaderboardTurnovers')
    .where('dueAt', '<=', Timestamp.fromMillis(context.now()))
    .limit(RESCORED_AT_ONCE);
  for (let page = await due.get(); !page.empty; page = await due.get()) {
    await Promise.all(page.docs.map(({ id }) => relist(context, id)));
  }
}
