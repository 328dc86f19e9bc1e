import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { monthOf, type LocalDate } from '../localDate';

/** By uid: what the calendar and the free limit need, in one read. */
export const journals = collection(
  'journals',
  v.object({
    count: v.number(),
    /** By month, one bit for each day that has a reflection. A month with none is left out. */
    months: v.record(v.string(), v.number()),
    /** Goes up with every change, so that a phone can tell whether its copy is current. */
    version: v.number(),
  }),
);

export type JournalSummary = RecordOf<typeof journals>;

export const EMPTY_SUMMARY: JournalSummary = { count: 0, months: {}, version: 0 };

const bitOf = (date: LocalDate) => 2 ** (Number(date.slice(-2)) - 1);

export function isWrittenOn({ months }: JournalSummary, date: LocalDate) {
  return Math.floor((months[monthOf(date)] ?? 0) / bitOf(date)) % 2 === 1;
}

/** The summary after a change that added `gained` reflections and left `date` written on, or not. */
export function summaryAfter(
  summary: JournalSummary,
  { date, gained, written }: { date: LocalDate; gained: number; written: boolean },
): JournalSummary {
  const { [monthOf(date)]: before = 0, ...others } = summary.months;
  const days = before + bitOf(date) * (Number(written) - Number(isWrittenOn(summary, date)));
  return {
    count: summary.count + gained,
    months: days ? { ...others, [monthOf(date)]: days } : others,
    version: summary.version + 1,
  };
}
