import { addDays, type LocalDate } from '../localDate';
import type { Tradition } from '../member';
import { customaryHours, isByCustom } from './customaryHours';
import { fivePrayers } from './fivePrayers';
import { jewishDay } from './jewishDay';
import type { Circumstances, Moment, Schedule } from './moment';

const BY_RULE = { islam: fivePrayers, judaism: jewishDay };

export const scheduleOf = (tradition: Tradition): Schedule =>
  isByCustom(tradition) ? customaryHours(tradition) : BY_RULE[tradition];

/** Every moment that can be the next at some hour of `date`, in order. */
export function momentsAround(date: LocalDate, tradition: Tradition, circumstances: Circumstances) {
  // A night prayer can fall after midnight, and in a short night tomorrow's first can fall before it.
  return [-1, 0, 1, 2]
    .flatMap(shift => scheduleOf(tradition)(addDays(date, shift), circumstances))
    .sort((a, b) => a.at - b.at);
}

/** When a moment next matters: its start, or its end once its window is open. */
export const dueAt = ({ at, until }: Moment, now: number) => (at > now ? at : (until ?? at));

export const nextMoment = (moments: Moment[], now: number): Moment | undefined =>
  moments
    .filter(moment => dueAt(moment, now) > now)
    .sort((a, b) => dueAt(a, now) - dueAt(b, now))[0];

/** The date whose Hijri or Hebrew day is running: tomorrow's, from Maghrib or nightfall on. */
export const turnedDateAt = (moments: Moment[], now: number) =>
  moments.find(({ id, at }) => (id === 'maghrib' || id === 'maariv') && at > now)?.date;
