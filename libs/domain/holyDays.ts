import { BUDDHIST_DAYS } from './calendars/buddhist';
import { CHRISTIAN_DAYS } from './calendars/christian';
import { CHINESE_DAYS, SHINTO_DAYS, TAOIST_DAYS } from './calendars/eastAsian';
import { HINDU_DAYS, SIKH_DAYS } from './calendars/indian';
import { islamicDays } from './calendars/islamic';
import { JEWISH_DAYS } from './calendars/jewish';
import type { Rule, Traits } from './calendars/rule';
import { SEEKERS_DAYS } from './calendars/seekers';
import { addDays, type LocalDate } from './localDate';
import type { Tradition } from './member';
import type { Branch } from './times/branches';
import type { HijriShift } from './times/hijri';

const RULES = {
  christianity: () => CHRISTIAN_DAYS,
  judaism: () => JEWISH_DAYS,
  islam: islamicDays,
  hinduism: () => HINDU_DAYS,
  buddhism: () => BUDDHIST_DAYS,
  sikhism: () => SIKH_DAYS,
  shinto: () => SHINTO_DAYS,
  taoism: () => TAOIST_DAYS,
  chinese: () => CHINESE_DAYS,
  seekers: () => SEEKERS_DAYS,
};

/** A key of the catalogue's `holyDays.days`. */
type HolyDayId = ReturnType<(typeof RULES)[Tradition]>[number]['id'];

export interface HolyDay extends Traits {
  id: HolyDayId;
  /** Its first full day. */
  date: LocalDate;
  lastDate: LocalDate;
}

/** Whose holy days, and by which reckoning. */
export interface Reckoning {
  tradition: Tradition;
  branch: Branch | null;
  hijriShift: HijriShift;
}

/** No season that crosses the new year is still running after this day. */
const LAST_CARRIED_OVER = '01-31';

const byDate = (a: HolyDay, b: HolyDay) => Number(a.date > b.date) - Number(a.date < b.date);
const yearOf = (date: LocalDate) => Number(date.slice(0, 4));

function beginningIn(year: number, rules: readonly Rule<HolyDayId>[]): HolyDay[] {
  return rules.flatMap(({ on, days, until, ...rest }) =>
    on(year)
      .filter(date => yearOf(date) === year)
      .map(date => {
        const ending = until && [year, year + 1].flatMap(until).find(last => last >= date);
        return { ...rest, date, lastDate: ending ?? (days ? addDays(date, days - 1) : date) };
      }),
  );
}

/**
 * The days and seasons that begin in a year, for all of a tradition's branches, in order.
 * Islamic days come twice: by Umm al-Qura, and a day later, as South Asia mostly sights them.
 */
export function holyDaysIn(year: number, tradition: Tradition) {
  const shifts: HijriShift[] = tradition === 'islam' ? [0, -1] : [0];
  return shifts
    .flatMap(hijriShift =>
      beginningIn(year, RULES[tradition](hijriShift)).map(day => ({ ...day, hijriShift })),
    )
    .sort(byDate);
}

/** One member's days and seasons that touch any date from `first` to `last`, in order. */
export function holyDaysBetween(
  first: LocalDate,
  last: LocalDate,
  { tradition, branch, hijriShift }: Reckoning,
) {
  const all: readonly Rule<HolyDayId>[] = RULES[tradition](hijriShift);
  const rules = all.filter(({ branches }) => branches?.some(kept => kept === branch) ?? true);
  const firstYear = yearOf(first) - (first.slice(5) <= LAST_CARRIED_OVER ? 1 : 0);
  return Array.from({ length: yearOf(last) - firstYear + 1 }, (_, index) => firstYear + index)
    .flatMap(year => beginningIn(year, rules))
    .filter(({ date, lastDate }) => date <= last && lastDate >= first)
    .sort(byDate);
}
