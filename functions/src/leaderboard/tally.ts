import { randomInt } from 'node:crypto';
import {
  AggregateField,
  FieldPath,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { collection } from '../../../libs/domain/collection';
import {
  leaderboard,
  scoresSchema,
  type Board,
  type Scores,
} from '../../../libs/domain/leaderboard/scores';
import { collectionOf, docOf, readDoc } from '../core/collections';
import { countersAbove, countScores } from './counters';

/** Firestore bills one read for a count or a sum over this many documents. */
export const PER_READ = 1000;
const PAGE_SIZE = 400;

/** A change goes to any one of these shards, so only their sum means anything. */
const tallies = collection(
  'leaderboardTallies',
  v.object({ counts: v.record(v.string(), v.number()) }),
);

/** By uid: the scores that the tally holds for a member. */
const counted = collection('leaderboardCounted', scoresSchema);

/** How far `tallyOldEntries` has come. */
const progress = collection('server', v.object({ after: v.string(), whole: v.boolean() }));

const anyShard = (db: Firestore) => docOf(db, tallies, String(randomInt(PER_READ)));
const progressRef = (db: Firestore) => docOf(db, progress, 'leaderboardTally');

export const readCounted = (db: Firestore, uid: string, transaction: Transaction) =>
  readDoc(docOf(db, counted, uid), transaction);

/** Moves a member in the tally. `before` must be what `readCounted` gave in this transaction. */
export function recount(
  db: Firestore,
  transaction: Transaction,
  uid: string,
  before: Scores | null,
  after: Scores | null,
) {
  const changes: Record<string, number> = {};
  countScores(changes, before, -1);
  countScores(changes, after, 1);
  const increments = Object.entries(changes).map(([name, by]) => [name, FieldValue.increment(by)]);
  if (increments.length === 0) {
    return;
  }
  transaction.set(anyShard(db), { counts: Object.fromEntries(increments) }, { merge: true });
  noteCounted(db, transaction, uid, after);
}

/** Scores of zero are in no counter, and need no note. */
function noteCounted(db: Firestore, transaction: Transaction, uid: string, scores: Scores | null) {
  if (scores && Object.values(scores).some(Boolean)) {
    transaction.set(docOf(db, counted, uid), scores);
  } else {
    transaction.delete(docOf(db, counted, uid));
  }
}

/** How many entries have more than `score`. */
export async function countAhead(
  db: Firestore,
  transaction: Transaction,
  board: Board,
  score: number,
) {
  const ahead = collectionOf(db, leaderboard).where(board, '>', score);
  const nearest = (await transaction.get(ahead.limit(PER_READ).count())).data().count;
  if (nearest < PER_READ) {
    return nearest;
  }
  if (!(await readDoc(progressRef(db), transaction))?.whole) {
    return (await transaction.get(ahead.count())).data().count;
  }
  // One query for each counter: a query for both would skip the shards that lack either.
  const sums = await Promise.all(
    countersAbove(board, score).map(name =>
      transaction.get(
        collectionOf(db, tallies).aggregate({ people: AggregateField.sum(`counts.${name}`) }),
      ),
    ),
  );
  return sums.reduce((total, sum) => total + sum.data().people, 0);
}

function tallyPage(db: Firestore, uids: string[]) {
  return db.runTransaction(async transaction => {
    const shard = anyShard(db);
    const [notes, entries, saved] = await Promise.all([
      transaction.getAll(...uids.map(uid => docOf(db, counted, uid))),
      transaction.getAll(...uids.map(uid => docOf(db, leaderboard, uid))),
      readDoc(shard, transaction),
    ]);
    // Read and rewritten, since a page may touch more counters than one write can increment.
    const counts = saved?.counts ?? {};
    for (const entry of entries.filter(({ exists }, index) => exists && !notes[index]?.exists)) {
      const scores = v.parse(scoresSchema, entry.data());
      countScores(counts, scores, 1);
      noteCounted(db, transaction, entry.id, scores);
    }
    transaction.set(shard, { counts });
  });
}

/** Adds the entries that version 1 wrote to the tally. It resumes, and once done costs one read. */
export async function tallyOldEntries(db: Firestore) {
  const byId = collectionOf(db, leaderboard).orderBy(FieldPath.documentId()).select();
  let { after, whole } = (await readDoc(progressRef(db))) ?? { after: '', whole: false };
  while (!whole) {
    const page = await (after ? byId.startAfter(after) : byId).limit(PAGE_SIZE).get();
    const uids = page.docs.map(entry => entry.id);
    if (uids.length > 0) {
      await tallyPage(db, uids);
    }
    whole = uids.length < PAGE_SIZE;
    after = uids[PAGE_SIZE - 1] ?? '';
    await progressRef(db).set({ after, whole });
  }
}
