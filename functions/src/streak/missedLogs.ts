import type { Firestore } from 'firebase-admin/firestore';
import { logOn, MARKS } from '../../../libs/domain/history';
import { addDays, type LocalDate } from '../../../libs/domain/localDate';
import { prayerLogs } from '../../../libs/domain/prayerLog';
import { collectionOf } from '../core/collections';
import type { Feature, ServerContext } from '../core/feature';
import { readHistory } from '../core/members';
import { updateStreak } from './updateStreak';

// The usual cause is the latest log's trigger still being on its way, so the first page is small.
const FIRST_PAGE_SIZE = 2;
const PAGE_GROWTH = 4;

const prayedLogsOf = (db: Firestore, uid: string) =>
  collectionOf(db, prayerLogs)
    .where('userId', '==', uid)
    .where('kind', '==', 'prayed')
    .orderBy('localDate', 'desc');

/** The dates of prayed logs that the history lacks, oldest first. With none, this reads no log. */
async function findMissedDates(db: Firestore, uid: string, logCount: number) {
  const prayed = prayedLogsOf(db, uid);
  const history = await readHistory(db, uid);
  const shortfall = logCount - (history.days.split(MARKS.prayed).length - 1);

  const dates: LocalDate[] = [];
  let older = prayed;
  for (let size = FIRST_PAGE_SIZE; dates.length < shortfall; size *= PAGE_GROWTH) {
    const page = (await older.limit(size).get()).docs.map(log => log.data().localDate);
    dates.push(...page.filter(date => logOn(history, date) !== 'prayed'));
    if (page.length < size) {
      break;
    }
    older = prayed.startAfter(page.at(-1));
  }
  return { history, dates: dates.reverse() };
}

/** Does the work of each `onPrayerLog` trigger that has not run. A phone that has seen every log counted shows that all have. */
export async function applyMissedLogs(
  context: ServerContext,
  features: Feature[],
  uid: string,
  seenOnPhone?: number,
) {
  const { count } = (await prayedLogsOf(context.db, uid).count().get()).data();
  if (count === seenOnPhone) {
    return;
  }
  const { history, dates } = await findMissedDates(context.db, uid, count);
  const blank = new Set(dates.filter(date => !logOn(history, date)));
  // Of several missed days in a row, only the first and last need an update: the last adds the rest.
  const isInsideRun = (date: LocalDate) => [-1, 0, 1].every(n => blank.has(addDays(date, n)));
  for (const date of dates.filter(missed => !isInsideRun(missed))) {
    await updateStreak(context, features, uid, date);
  }
}
