import { addTime, getTimes } from 'suncalc';
import { MINUTE_MS, utcOffsetMinutesAt, type LocalDate } from '../localDate';
import type { Place } from './place';

export type Whereabouts = Pick<Place, 'lat' | 'lon' | 'timeZone'>;

/** The sun rises and sets here all year. The five prayers borrow their polar times from it too. */
const BORROWED_LATITUDE = 64.5;

addTime(-16.1, 'rising16', 'setting16');
addTime(-11.5, 'rising11', 'setting11');
addTime(-8.5, 'rising8', 'setting8');

/** The sun's course on a date in the place's own calendar, at sea level. Null is a height that it does not cross. */
export function sunOn(date: LocalDate, { lat, lon, timeZone }: Whereabouts) {
  const utcNoon = Date.parse(`${date}T12:00:00Z`);
  const noon = utcNoon - utcOffsetMinutesAt(utcNoon, timeZone) * MINUTE_MS;
  const times = getTimes(new Date(noon), lat, lon);
  const instantOf = (name: string) => (times[name] ? Number(times[name]) : null);
  return {
    dawn: instantOf('rising16'),
    firstLight: instantOf('rising11'),
    sunrise: instantOf('sunrise'),
    noon: Number(times.solarNoon),
    sunset: instantOf('sunset'),
    nightfall: instantOf('setting8'),
  };
}

type Sun = ReturnType<typeof sunOn>;

export interface Daylight extends Sun {
  sunrise: number;
  sunset: number;
  /** The sun does not both rise and set here today, so the times come from a lower latitude. */
  estimated: boolean;
}

/** The same, but always with a sunrise and a sunset. */
export function daylightOn(date: LocalDate, place: Whereabouts): Daylight {
  const { sunrise, sunset, ...rest } = sunOn(date, place);
  if (sunrise !== null && sunset !== null) {
    return { ...rest, sunrise, sunset, estimated: false };
  }
  const lower = { ...place, lat: Math.sign(place.lat) * BORROWED_LATITUDE };
  return { ...daylightOn(date, lower), estimated: true };
}

/** Hours that stretch with the season: 0 is sunrise and 12 is sunset. */
export const hourOfDay = (
  hour: number,
  { sunrise, sunset }: Pick<Daylight, 'sunrise' | 'sunset'>,
) => Math.round(sunrise + ((sunset - sunrise) * hour) / 12);
