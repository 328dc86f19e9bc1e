import * as v from 'valibot';
import { isTimeZone, utcOffsetMinutesAt } from '../localDate';

export interface Position {
  lat: number;
  lon: number;
}

export const placeSchema = v.object({
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  /** An ISO 3166 code, or null far from any town. */
  country: v.nullable(v.string()),
  timeZone: v.string(),
});

export type Place = v.InferOutput<typeof placeSchema>;

export interface City extends Place {
  id: number;
  country: string;
  /** These two are empty where unknown. */
  county: string;
  region: string;
  population: number;
}

export const LONGEST_CITY_QUERY = 100;
export const NEARBY_KM = 100;

const EARTH_RADIUS_KM = 6371;
const PEOPLE_PER_SQUARE_KM = 4000;
const OUTSKIRTS_KM = 10;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function kilometresBetween(from: Position, to: Position) {
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const chord = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Two decimals, about a kilometre: no finer position is ever stored. */
export function blurred({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

/** Under 1 inside the city's likely extent, and lower towards its middle. Outside, it grows by the kilometre. */
function remoteness(position: Position, city: City) {
  const radius = Math.sqrt(city.population / PEOPLE_PER_SQUARE_KM / Math.PI) + 1;
  const distance = kilometresBetween(position, city) + 1;
  return distance < radius ? distance / radius : 1 + distance - radius;
}

/** Names a position after the cities around it. */
export function placeAt(position: Position, nearby: City[], phoneZone: string, now: number): Place {
  const [closest] = nearby
    .map(city => ({ city, score: remoteness(position, city) }))
    .sort((a, b) => a.score - b.score);
  if (!closest) {
    const name = `${position.lat}°, ${position.lon}°`;
    return { ...position, name, country: null, timeZone: phoneZone };
  }
  const { name, country, timeZone } = closest.city;
  const zones = [...new Set(nearby.map(city => city.timeZone))];
  const agreesWithPhone = (zone: string) =>
    isTimeZone(zone) && utcOffsetMinutesAt(now, zone) === utcOffsetMinutesAt(now, phoneZone);
  // In open country or beside a border, the closest town may keep another time, and the phone knows better.
  const phoneKnowsBetter =
    zones.includes(phoneZone) ||
    (!agreesWithPhone(timeZone) && (closest.score > OUTSKIRTS_KM || zones.some(agreesWithPhone)));
  return { ...position, name, country, timeZone: phoneKnowsBetter ? phoneZone : timeZone };
}
