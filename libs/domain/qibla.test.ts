import { bearingBetween, HOLY_PLACES, qiblaBearing } from './qibla';
import { kilometresBetween } from './times/place';

const kilometresToKaaba = position => kilometresBetween(position, HOLY_PLACES.mecca);

// From the tests of batoulapps/adhan-js (MIT).
test.each([
  ['New York', 40.7128, -74.0059, 58.4817],
  ['Sydney', -33.8688, 151.2093, 277.4996],
  ['Oslo', 59.9139, 10.7522, 139.0278],
])('the bearing from %s', (_city, lat, lon, bearing) => {
  expect(qiblaBearing({ lat, lon })).toBeCloseTo(bearing, 3);
});

test('the distance runs from nothing at the Kaaba to half the earth at its antipode', () => {
  expect(kilometresToKaaba({ lat: 21.4225, lon: 39.8262 })).toBe(0);
  expect(kilometresToKaaba({ lat: -21.4225, lon: -140.1738 })).toBeCloseTo(20015, 0);
});

test.each([
  ['north-east of New York', 40.7128, -74.0059, 54],
  ['due north on its own meridian', 0, 35.2354, 0],
])('Jerusalem lies %s', (_where, lat, lon, bearing) => {
  expect(bearingBetween({ lat, lon }, HOLY_PLACES.jerusalem)).toBeCloseTo(bearing, 0);
});
