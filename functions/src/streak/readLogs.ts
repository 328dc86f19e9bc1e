import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { logOn, withLog, type History } from '../../../libs/domain/history';
import { withArrival } from '../../../libs/domain/lateHolds';
import { addDays, daysBetween, monthOf, type LocalDate } from '../../../libs/domain/localDate';
import { prayerLogId, prayerLogs } from '../../../libs/domain/prayerLog';
import { followsOneMiss } from '../../../libs/domain/premium/grace';
import { docOf } from '../core/collections';

interface LogsQuery {
  uid: string;
  date: LocalDate;
  history: History;
  mayHaveGrace: boolean;
}

/**
 * Adds a date's log to the history, along with nearby logs whose triggers have not run yet, since
 * triggers run in any order. `graceCandidates` are the logs that may earn a grace day, oldest first.
 */
export async function readLogs(
  db: Firestore,
  transaction: Transaction,
  { uid, date, history, mayHaveGrace }: LogsQuery,
) {
  async function read(from: LocalDate, to = from) {
    const refs = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
      docOf(db, prayerLogs, prayerLogId(uid, addDays(from, index))),
    );
    const found = await transaction.getAll(...refs);
    return found.flatMap(log => log.data() ?? []);
  }

  // The month's one grace goes to its earliest miss, so deciding it takes the whole month's logs.
  const mayNeedGrace = mayHaveGrace && !logOn(history, addDays(date, -1));
  let from = mayNeedGrace ? addDays(`${monthOf(date)}-01`, -2) : date;
  const logs = await read(from, date);
  // Keep reading backwards through consecutive logs that the history lacks.
  while (logs[0]?.localDate === from && !logOn(history, from)) {
    from = addDays(from, -1);
    logs.unshift(...(logOn(history, from) ? [] : await read(from)));
  }

  const unseen = logs.filter(log => logOn(history, log.localDate) !== log.kind);
  const graceCandidates = logs.filter(
    log =>
      log.localDate === date || (unseen.includes(log) && monthOf(log.localDate) === monthOf(date)),
  );
  const logged = unseen.reduce(
    (built, log) => withLog(withArrival(built, log), log.localDate, log.kind),
    history,
  );
  // A late log can leave just one missed day before a later one.
  const later = addDays(date, 2);
  if (mayHaveGrace && logOn(logged, later) && followsOneMiss(logged, later)) {
    const [next] = await read(addDays(date, 1), later);
    if (next?.localDate === later) {
      graceCandidates.push(next);
    }
  }
  return { logged, graceCandidates };
}
