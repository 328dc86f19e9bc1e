import { SearchMoonPhase, SearchSunLongitude, SunPosition, type AstroTime } from 'astronomy-engine';
import { DAY_MS } from '../../libs/domain/localDate';

const DAYS_A_DEGREE = 365.2422 / 360;

function instantOf(found: AstroTime | null) {
  if (!found) {
    throw new Error('The event lies outside the days searched.');
  }
  return found.date.getTime();
}

/** The sun's longitude, in degrees from the March equinox. */
export const sunLongitudeAt = (instant: number) => SunPosition(new Date(instant)).elon;

/** When the sun is `degrees` past the year's March equinox. January's are negative. */
export function sunReaches(degrees: number, year: number) {
  const early = Date.UTC(year, 2, 10) + degrees * DAYS_A_DEGREE * DAY_MS;
  return instantOf(SearchSunLongitude((degrees + 360) % 360, new Date(early), 20));
}

/** When the moon is next `degrees` ahead of the sun. */
export const moonReaches = (degrees: number, after: number) =>
  instantOf(SearchMoonPhase(degrees % 360, new Date(after), 32));

interface Lunation {
  start: number;
  end: number;
}

/** The next `count` months, each from one new moon to the next. */
export function lunationsAfter(instant: number, count: number): Lunation[] {
  let end = moonReaches(0, instant);
  return Array.from({ length: count }, () => {
    const start = end;
    end = moonReaches(0, start + DAY_MS);
    return { start, end };
  });
}
