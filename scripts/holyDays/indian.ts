// The lunisolar calendar of India's national almanac: true positions, the Lahiri zodiac, and New Delhi's sun.
import { addDays, DAY_MS, localDateAt, type LocalDate } from '../../libs/domain/localDate';
import { daylightOn, hourOfDay } from '../../libs/domain/times/sun';
import { lunationsAfter, moonReaches, sunLongitudeAt, sunReaches } from './sky';

const DELHI = { lat: 28.61, lon: 77.21, timeZone: 'Asia/Kolkata' };

/** A month runs from new moon to new moon, and is named for the sign that the sun enters in it, from Aries. */
const MONTHS = [
  'chaitra',
  'vaishakha',
  'jyeshtha',
  'ashadha',
  'shravana',
  'bhadrapada',
  'ashvina',
  'kartika',
  'margashirsha',
  'pausha',
  'magha',
  'phalguna',
] as const;

type Month = (typeof MONTHS)[number];

/** The part of the day in which a festival's lunar day must hold. 0 is sunrise, 12 sunset and 24 the next sunrise. */
const PARTS = {
  sunrise: [0, 0.01],
  thirdMuhurta: [2.39, 2.4],
  midday: [4.8, 7.2],
  afternoon: [7.2, 9.6],
  lastWatch: [9, 9.01],
  dusk: [12, 14.4],
  midnight: [17.6, 18.4],
} as const;

const [SUNRISE, NOON] = [0, 6];

/** How far the zodiac of the stars has drifted from that of the equinox, in degrees. */
const ayanamshaAt = (instant: number) =>
  23.857 + (0.01397 * (instant - Date.UTC(2000, 0))) / (365.25 * DAY_MS);

const signAt = (instant: number) =>
  Math.floor(((sunLongitudeAt(instant) - ayanamshaAt(instant) + 360) % 360) / 30);

function instantAt(hour: number, date: LocalDate) {
  const sun = daylightOn(date, DELHI);
  const night = daylightOn(addDays(date, 1), DELHI).sunrise - sun.sunset;
  return hour <= 12 ? hourOfDay(hour, sun) : sun.sunset + (night * (hour - 12)) / 12;
}

/** The day, counted from sunrise to sunrise. */
function dayAt(instant: number) {
  const date = localDateAt(instant, DELHI.timeZone);
  return instant < instantAt(0, date) ? addDays(date, -1) : date;
}

/** The dates of the lunar year that begins in the spring of `year`. */
export function indianDates(year: number) {
  // A month in which the sun enters no sign is a leap month, and has no festivals.
  const months = lunationsAfter(Date.UTC(year, 2, 1), 14).filter(
    ({ start, end }) => signAt(start) !== signAt(end),
  );
  const chaitra = months.findIndex(({ end }) => signAt(end) === 0);

  /** A lunar day, or tithi, is 12° of the moon's lead. The 15th ends at full moon and the 30th at new moon. */
  function spanOf(month: Month, tithi: number) {
    const newMoon = months[chaitra + MONTHS.indexOf(month)]!.start;
    const start = tithi === 1 ? newMoon : moonReaches(12 * (tithi - 1), newMoon);
    return { start, end: moonReaches(12 * tithi, start) };
  }

  /** The first day by whose given hour the lunar day has begun, even if it has also ended. */
  function begunBy(hour: number, month: Month, tithi: number) {
    const { start } = spanOf(month, tithi);
    return addDays(dayAt(start), Number(start > instantAt(hour, dayAt(start))));
  }

  function lunar(month: Month, tithi: number, part: keyof typeof PARTS = 'sunrise') {
    const { start, end } = spanOf(month, tithi);
    const shareOn = (date: LocalDate) => {
      const [from, to] = [instantAt(PARTS[part][0], date), instantAt(PARTS[part][1], date)];
      return Math.max(0, Math.min(to, end) - Math.max(from, start)) / (to - from);
    };
    const [first, second] = [dayAt(start), addDays(dayAt(start), 1)];
    const best = shareOn(second) > shareOn(first) ? second : first;
    // A short lunar day can miss that part of both days.
    return shareOn(best) > 0 ? best : dayAt((start + end) / 2);
  }

  const sunEnters = (degrees: number) =>
    sunReaches(degrees + ayanamshaAt(sunReaches(degrees, year)), year);
  const capricorn = sunEnters(-90);
  const maghi = dayAt(capricorn);
  const navami = lunar('chaitra', 9, 'midday');
  const holdsNextNoon = spanOf('chaitra', 9).end > instantAt(NOON, addDays(navami, 1));

  return {
    maghi,
    makarSankranti: capricorn > instantAt(12, maghi) ? addDays(maghi, 1) : maghi,
    vaisakhi: localDateAt(sunEnters(0), DELHI.timeZone),
    ugadi: lunar('chaitra', 1),
    ramNavami: addDays(navami, Number(holdsNextNoon)),
    hanumanJayanti: lunar('chaitra', 15),
    buddhaPurnima: lunar('vaishakha', 15),
    guruArjan: lunar('jyeshtha', 4),
    rathYatra: lunar('ashadha', 2),
    guruPurnima: lunar('ashadha', 15),
    rakshaBandhan: lunar('shravana', 15, 'thirdMuhurta'),
    janmashtami: begunBy(SUNRISE, 'shravana', 23),
    firstPrakash: lunar('bhadrapada', 1),
    ganeshChaturthi: lunar('bhadrapada', 4, 'midday'),
    pitruPaksha: lunar('bhadrapada', 16, 'afternoon'),
    mahalaya: lunar('bhadrapada', 30, 'afternoon'),
    navaratri: lunar('ashvina', 1),
    dussehra: lunar('ashvina', 10, 'afternoon'),
    ashvinaPurnima: lunar('ashvina', 15),
    diwali: lunar('ashvina', 30, 'dusk'),
    gurgaddi: lunar('kartika', 2),
    chhath: lunar('kartika', 6),
    guruNanak: lunar('kartika', 15),
    gitaJayanti: lunar('margashirsha', 11),
    guruGobindSingh: lunar('pausha', 7),
    vasantPanchami: begunBy(NOON, 'magha', 5),
    mahaShivaratri: lunar('magha', 29, 'midnight'),
    // The bonfire is lit on the day whose full moon lasts into its last watch, and the colours follow.
    holi: addDays(lunar('phalguna', 15, 'lastWatch'), 1),
    holaMohalla: lunar('phalguna', 16),
  };
}
