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
    /** The reflection that each of the latest versions changed, oldest first. */
    changed: v.optional(v.array(v.string()), []),
  }),
);

export type JournalSummary = RecordOf<typeof journals>;

export const EMPTY_SUMMARY: JournalSummary = { count: 0, months: {}, version: 0, changed: [] };

const CHANGES_REMEMBERED = 50;
const MOST_ANNIVERSARIES = 3;

const bitOf = (date: LocalDate) => 2 ** (Number(date.slice(-2)) - 1);

export function isWrittenOn({ months }: JournalSummary, date: LocalDate) {
  return Math.floor((months[monthOf(date)] ?? 0) / bitOf(date)) % 2 === 1;
}

/** The same day in the latest few years where something was written, latest first. */
export function anniversariesOf(summary: JournalSummary, today: LocalDate) {
  return Object.keys(summary.months)
    .map(month => `${month}-${today.slice(-2)}`)
    .filter(date => date < today && date.slice(4) === today.slice(4) && isWrittenOn(summary, date))
    .sort()
    .reverse()
    .slice(0, MOST_ANNIVERSARIES);
}

/** The reflections changed after `version`, or null if the summary does not reach back to it. */
export function changedSince({ changed, version: latest }: JournalSummary, version: number | null) {
  const missed = version === null ? Infinity : latest - version;
  return missed < 0 || missed > changed.length
    ? null
    : [...new Set(changed.slice(changed.length - missed))];
}

interface SummaryChange {
  id: string;
  date: LocalDate;
  /** How many reflections it added: 1, 0 or -1. */
  gained: number;
  /** Whether `date` has any reflection afterwards. */
  written: boolean;
}

export function summaryAfter(
  summary: JournalSummary,
  { id, date, gained, written }: SummaryChange,
): JournalSummary {
  const { [monthOf(date)]: before = 0, ...others } = summary.months;
  const days = before + bitOf(date) * (Number(written) - Number(isWrittenOn(summary, date)));
  return {
    count: summary.count + gained,
    months: days ? { ...others, [monthOf(date)]: days } : others,
    version: summary.version + 1,
    changed: [...summary.changed, id].slice(-CHANGES_REMEMBERED),
  };
}
