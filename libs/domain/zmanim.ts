import { MINUTE_MS, type LocalDate } from './localDate';
import { kilometresBetween, type Position } from './times/place';
import { hourOfDay, sunOn, type Whereabouts } from './times/sun';

/** Seasonal hours from sunrise to sunset, as the Vilna Gaon counts them. */
export const ZMAN_HOURS = {
  latestShema: 3,
  latestShacharit: 4,
  midday: 6,
  earliestMincha: 6.5,
  plagHamincha: 10.75,
};

const USUAL_CANDLE_MINUTES = 18;
const EARLY_LIGHTING_CITIES = [
  { name: 'Jerusalem', lat: 31.78, lon: 35.21, radiusKm: 12, minutes: 40 },
  { name: 'Haifa', lat: 32.8, lon: 35, radiusKm: 7, minutes: 30 },
];

/** How long before sunset candles are lit. */
export const candleMinutesAt = (position: Position) =>
  EARLY_LIGHTING_CITIES.find(city => kilometresBetween(position, city) < city.radiusKm)?.minutes ??
  USUAL_CANDLE_MINUTES;

/** The Jewish times of one date, unrounded. Null is a time that the sun does not give there that day. */
export function zmanimOn(date: LocalDate, place: Whereabouts) {
  const { dawn, firstLight, sunrise, sunset, nightfall } = sunOn(date, place);
  const hour = (name: keyof typeof ZMAN_HOURS) =>
    sunrise === null || sunset === null ? null : hourOfDay(ZMAN_HOURS[name], { sunrise, sunset });
  return {
    dawn,
    misheyakir: firstLight,
    sunrise,
    latestShema: hour('latestShema'),
    latestShacharit: hour('latestShacharit'),
    midday: hour('midday'),
    earliestMincha: hour('earliestMincha'),
    plagHamincha: hour('plagHamincha'),
    candles: sunset === null ? null : sunset - candleMinutesAt(place) * MINUTE_MS,
    sunset,
    nightfall,
  };
}
