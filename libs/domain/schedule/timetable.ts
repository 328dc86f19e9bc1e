import type { LocalDate } from '../localDate';
import type { Tradition } from '../member';
import { prayerTimesOn } from '../prayerTimes';
import { scheduleOf } from '.';
import type { Circumstances, Moment } from './moment';

const ISLAMIC_COLUMNS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export interface TimetableRow {
  date: LocalDate;
  columns: { name: Moment['name'] | 'sunrise'; at: number }[];
  estimated: boolean;
}

/** A date's moments. An Islamic timetable also gives sunrise, when Fajr's time ends. */
export function timetableRow(
  date: LocalDate,
  tradition: Tradition,
  circumstances: Circumstances,
): TimetableRow {
  if (tradition === 'islam') {
    const times = prayerTimesOn(date, circumstances.place, circumstances.calculation);
    const columns = ISLAMIC_COLUMNS.map(name => ({ name, at: times[name] }));
    return { date, columns, estimated: times.estimated };
  }
  const columns = scheduleOf(tradition)(date, circumstances);
  return { date, columns, estimated: columns.some(moment => moment.estimated) };
}
