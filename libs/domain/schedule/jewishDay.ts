import { addDays } from '../localDate';
import { daylightOn, hourOfDay } from '../times/sun';
import { ZMAN_HOURS } from '../zmanim';
import { minuteAfter, minuteBefore, type Moment, type MomentId, type Schedule } from './moment';
import { candleLighting, isSabbath, isShabbat, nightfallOf, solarMidnight } from './sabbath';

export const jewishDay: Schedule = (date, { place, inIsrael }) => {
  const sun = daylightOn(date, place);
  const nightfall = { ...nightfallOf(sun), date };

  // Rounded inwards, so that a time shown is always inside the window.
  function prayer(id: MomentId, opens: number, closes: number): Moment {
    const [at, until] = [minuteAfter(opens), minuteBefore(closes)];
    return {
      id,
      name: id,
      at,
      until: until > at ? until : undefined,
      date,
      estimated: sun.estimated,
    };
  }

  function threshold(): Moment[] {
    const tomorrow = addDays(date, 1);
    const resting = isSabbath(date, inIsrael);
    if (!isSabbath(tomorrow, inIsrael)) {
      const name = isShabbat(date) ? 'havdalah' : 'festivalEnds';
      return resting ? [{ id: 'havdalah', name, ...nightfall }] : [];
    }
    // A festival's candles wait until the holy day before it is over. Shabbat's never wait.
    return resting && !isShabbat(tomorrow)
      ? [{ id: 'candles', name: 'lateCandles', ...nightfall }]
      : [{ id: 'candles', name: 'candles', ...candleLighting(sun, place), date }];
  }

  return [
    prayer('shacharit', sun.sunrise, hourOfDay(ZMAN_HOURS.latestShacharit, sun)),
    prayer('mincha', hourOfDay(ZMAN_HOURS.earliestMincha, sun), sun.sunset),
    ...threshold(),
    { ...prayer('maariv', nightfall.at, solarMidnight(sun)), ...nightfall },
  ].sort((a, b) => a.at - b.at);
};
