import { addDays, endOfDate, HOUR_MS, MINUTE_MS, weekdayOf, type LocalDate } from '../localDate';
import { hebrewDateOf, type HebrewMonth } from '../times/hebrew';
import { daylightOn, type Daylight, type Whereabouts } from '../times/sun';
import { candleMinutesAt } from '../zmanim';
import { minuteAfter, minuteBefore } from './moment';

type DaysByMonth = Partial<Record<HebrewMonth, number[]>>;

const FESTIVALS_IN_ISRAEL: DaysByMonth = {
  Tishri: [1, 2, 10, 15, 22],
  Nisan: [15, 21],
  Sivan: [6],
};
const SECOND_DAYS: DaysByMonth = { Tishri: [16, 23], Nisan: [16, 22], Sivan: [7] };

/** With no place, a Sabbath runs from 15:00 to 23:00, which covers the real one in most cities all year. */
const HOURS_BEFORE_MIDNIGHT = { from: 9, until: 1 };

export const isShabbat = (date: LocalDate) => weekdayOf(date) === 6;

/** Shabbat, or a festival day on which work is set aside. */
export function isSabbath(date: LocalDate, inIsrael: boolean) {
  const { month, day } = hebrewDateOf(date);
  const among = (days: DaysByMonth) => days[month]?.includes(day) ?? false;
  return isShabbat(date) || among(FESTIVALS_IN_ISRAEL) || (!inIsrael && among(SECOND_DAYS));
}

export const candleLighting = ({ sunset, estimated }: Daylight, place: Whereabouts) => ({
  at: minuteBefore(sunset - candleMinutesAt(place) * MINUTE_MS),
  estimated,
});

export const solarMidnight = ({ noon }: Daylight) => noon + 12 * HOUR_MS;

/** In a summer night that never gets dark enough, it is the darkest moment. */
export const nightfallOf = (sun: Daylight) => ({
  at: minuteAfter(sun.nightfall ?? solarMidnight(sun)),
  estimated: sun.estimated || sun.nightfall === null,
});

export interface SabbathCircumstances {
  place: Whereabouts | null;
  /** The clock to go by when there is no place. */
  timeZone: string;
  inIsrael: boolean;
}

/** Sabbath days in a row, from candle lighting on their eve to nightfall on the last. */
export interface SabbathSpan {
  firstDate: LocalDate;
  lastDate: LocalDate;
  from: number;
  until: number;
  estimated: boolean;
}

function spanOf(
  firstDate: LocalDate,
  lastDate: LocalDate,
  { place, timeZone }: SabbathCircumstances,
) {
  const eve = addDays(firstDate, -1);
  const byClock = (date: LocalDate, end: 'from' | 'until') => ({
    at: endOfDate(date, timeZone) - HOURS_BEFORE_MIDNIGHT[end] * HOUR_MS,
    estimated: true,
  });
  const from = place ? candleLighting(daylightOn(eve, place), place) : byClock(eve, 'from');
  const until = place ? nightfallOf(daylightOn(lastDate, place)) : byClock(lastDate, 'until');
  const estimated = from.estimated || until.estimated;
  return { firstDate, lastDate, from: from.at, until: until.at, estimated };
}

/** Every span with a day from `first` to `last`, whole and in order. */
export function sabbathsBetween(
  first: LocalDate,
  last: LocalDate,
  circumstances: SabbathCircumstances,
) {
  const { inIsrael } = circumstances;
  const edge = (date: LocalDate, step: number): LocalDate =>
    isSabbath(addDays(date, step), inIsrael) ? edge(addDays(date, step), step) : date;
  const spans: SabbathSpan[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    if (isSabbath(date, inIsrael)) {
      const span = spanOf(edge(date, -1), edge(date, 1), circumstances);
      spans.push(span);
      date = span.lastDate;
    }
  }
  return spans;
}
