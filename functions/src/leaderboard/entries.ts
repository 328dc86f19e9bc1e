import type { Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection, instant } from '../../../libs/domain/collection';
import { EMPTY_HISTORY, type History } from '../../../libs/domain/history';
import { leaderboard, scoresOf, type Scores } from '../../../libs/domain/leaderboard/scores';
import { MINUTE_MS } from '../../../libs/domain/localDate';
import { isPremiumAt, type Member } from '../../../libs/domain/member';
import { dateFor, midnightFor } from '../../../libs/domain/zoneDrift';
import { refused } from '../../../libs/ports/errors';
import { drain } from '../core/bulkWrites';
import { docOf, whereInstant } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { readMember, updateMember } from '../core/members';
import { readCheckedHistory } from './checkedHistory';
import { readCounted, recount } from './tally';

const RESCORED_AT_ONCE = 50;
/** A choice dated further ahead than this came from a wrong clock, and must not block later ones. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * By uid: when an entry must next be rescored. It is kept off the entry, where it would tell
 * readers the member's time zone or when their subscription ends.
 */
const turnovers = collection('leaderboardTurnovers', v.object({ dueAt: instant }));

interface EntrySources {
  member: Member | null;
  history: History;
  /** What the tally holds for the member so far. */
  counted: Scores | null;
  /** The history may hold late holds that nobody has looked for, so the job must rescore it. */
  unchecked?: boolean;
}

/** Writes a member's entry, or deletes it if they have opted out or are not Premium. */
export function writeEntry(
  { db, now }: ServerContext,
  transaction: Transaction,
  uid: string,
  { member, history, counted, unchecked }: EntrySources,
) {
  const entryRef = docOf(db, leaderboard, uid);
  const turnoverRef = docOf(db, turnovers, uid);
  if (!member?.publicOnLeaderboard || !isPremiumAt(member, now())) {
    transaction.delete(entryRef).delete(turnoverRef);
    recount(db, transaction, uid, counted, null);
    return;
  }
  const today = dateFor(member, now());
  const midnight = midnightFor(member, today);
  const scores = scoresOf(member, history, today);
  recount(db, transaction, uid, counted, scores);
  transaction.set(entryRef, { id: uid, displayName: member.displayName, ...scores });
  transaction.set(turnoverRef, {
    dueAt: unchecked ? now() : Math.min(midnight, member.premiumUntil ?? midnight),
  });
}

async function rewriteEntry(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
  member: Member | null,
) {
  const counted = await readCounted(context.db, uid, transaction);
  const history = member?.publicOnLeaderboard
    ? await readCheckedHistory(context.db, uid, transaction)
    : EMPTY_HISTORY;
  writeEntry(context, transaction, uid, { member, history, counted });
}

/** Rewrites a member's entry from their current record and history. */
export function refreshEntry(context: ServerContext, uid: string) {
  const { db } = context;
  return db.runTransaction(async transaction =>
    rewriteEntry(context, transaction, uid, await readMember(db, uid, transaction)),
  );
}

/** The choice and the entry change in one commit, so opting out takes effect at the next read. */
export function setOptIn(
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
    await rewriteEntry(context, transaction, uid, { ...member, publicOnLeaderboard });
    updateMember(db, transaction, uid, {
      publicOnLeaderboard,
      'chosenAt.publicOnLeaderboard': chosenAt,
    });
  });
}

/** Rescores everyone whose midnight has passed, and drops everyone whose Premium has ended. */
export function refreshDueEntries(context: ServerContext) {
  return drain(
    whereInstant(context.db, turnovers, 'dueAt', '<=', context.now()),
    page => Promise.all(page.map(({ id }) => refreshEntry(context, id))),
    RESCORED_AT_ONCE,
  );
}
