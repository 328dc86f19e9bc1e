import { Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';
import dayjs from 'dayjs';
import { addDays, daysBetween, localDateAt, MINUTE_MS, type LocalDate } from './localDate';
import { NO_OFFSETS, type Calculation, type Offsets, type Prayer } from './times/calculation';
import { METHOD_PARAMETERS } from './times/methods';
import type { Place, Position } from './times/place';

type Whereabouts = Pick<Place, 'lat' | 'lon' | 'timeZone'>;
type Instants = Record<Prayer | 'sunrise', number>;

interface DayTimes extends Instants {
  date: LocalDate;
  timeZone: string;
  /** The sun gives no usable times here on this day, so they come from a lower latitude. */
  estimated: boolean;
}

/** Up to here the sun rises and sets clearly enough for every method, all year. */
const LAST_RELIABLE_LATITUDE = 64.5;

function parametersOn(date: LocalDate, place: Position, calculation: Calculation) {
  const {
    method,
    asr = 'Shafi',
    highLatitudeRule = 'TwilightAngle',
    maghribMargin = 0,
  } = calculation;
  const parameters = METHOD_PARAMETERS[method](place, date);
  parameters.madhab = Madhab[asr];
  parameters.highLatitudeRule = HighLatitudeRule[highLatitudeRule];
  parameters.adjustments.maghrib = maghribMargin;
  // An Isha that is a fixed time after Maghrib moves with it.
  parameters.adjustments.isha = parameters.ishaInterval > 0 ? maghribMargin : 0;
  return parameters;
}

function sunTimes(
  solarDate: LocalDate,
  { lat, lon }: Position,
  parameters: ReturnType<typeof parametersOn>,
): Instants {
  // adhan reads the day in the phone's own zone, so it gets noon in that zone.
  const noon = dayjs(solarDate).hour(12).toDate();
  const times = new PrayerTimes(new Coordinates(lat, lon), noon, parameters);
  // adhan rounds the seconds away, but leaves milliseconds.
  const minuteOf = (time: Date) => time.setUTCMilliseconds(0);
  return {
    fajr: minuteOf(times.fajr),
    sunrise: minuteOf(times.sunrise),
    dhuhr: minuteOf(times.dhuhr),
    asr: minuteOf(times.asr),
    maghrib: minuteOf(times.maghrib),
    isha: minuteOf(times.isha),
  };
}

/** A time that does not exist is NaN, which fails every comparison. */
function isOrdered({ fajr, sunrise, dhuhr, asr, maghrib, isha }: Instants) {
  return fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
}

/** An offset never carries one time past another. */
function withOffsets(times: Instants, offsets: Offsets): Instants {
  const moved = (prayer: Prayer) => times[prayer] + offsets[prayer] * MINUTE_MS;
  const { sunrise } = times;
  const fajr = Math.min(moved('fajr'), sunrise - MINUTE_MS);
  const dhuhr = Math.max(moved('dhuhr'), sunrise + MINUTE_MS);
  const asr = Math.max(moved('asr'), dhuhr + MINUTE_MS);
  const maghrib = Math.max(moved('maghrib'), asr + MINUTE_MS);
  const isha = Math.max(moved('isha'), maghrib + MINUTE_MS);
  return { fajr, sunrise, dhuhr, asr, maghrib, isha };
}

/** The times of one date in the place's own calendar, whatever the phone's zone. */
export function prayerTimesOn(
  date: LocalDate,
  place: Whereabouts,
  calculation: Calculation,
): DayTimes {
  const parameters = parametersOn(date, place, calculation);
  const firstTry = sunTimes(date, place, parameters);
  // adhan counts days by longitude alone, which is a day out where the date line bends, as at Samoa.
  const solarDate = addDays(date, daysBetween(localDateAt(firstTry.dhuhr, place.timeZone), date));
  const actual = solarDate === date ? firstTry : sunTimes(solarDate, place, parameters);
  const estimated =
    Math.abs(place.lat) > LAST_RELIABLE_LATITUDE &&
    !(isOrdered(actual) && actual.isha < sunTimes(addDays(solarDate, 1), place, parameters).fajr);
  const lower = { lat: Math.sign(place.lat) * LAST_RELIABLE_LATITUDE, lon: place.lon };
  const times = estimated ? sunTimes(solarDate, lower, parameters) : actual;
  return {
    ...withOffsets(times, calculation.offsets ?? NO_OFFSETS),
    date,
    timeZone: place.timeZone,
    estimated,
  };
}
