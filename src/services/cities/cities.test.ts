import { statSync } from 'node:fs';
import fc from 'fast-check';
import { LONGEST_CITY_QUERY, placeAt } from '../../../libs/domain/times/place';
import { countryName } from '../../../libs/localization/places';
import { cities, searchCities } from '.';
import { openAtlas } from './atlas';
import { searchKey } from './format';

const label = city => `${city.name}, ${city.country}`;

test('at least 60,000 places fit in 3 MB', () => {
  expect(openAtlas().size).toBeGreaterThanOrEqual(60_000);
  expect(statSync(require.resolve('./cities.generated.json')).size).toBeLessThan(3_000_000);
});

test('the list is in the order that the search expects (if not: npm run generate:cities)', () => {
  for (const { readNames } of openAtlas().lists) {
    expect(
      readNames()
        .map(searchKey)
        .filter((key, line, keys) => key < keys[line - 1]),
    ).toEqual([]);
  }
});

// The queries and their intended cities are model-labelled.
test.each([
  ['sao paulo', 'São Paulo, BR'],
  ['İSTANBUL', 'Istanbul, TR'],
  ['  lodz ', 'Łódź, PL'],
  ['St. Petersburg', 'Saint Petersburg, RU'],
  ['stockh', 'Stockholm, SE'],
  ['Paris', 'Paris, FR'],
  ['Paris, TX', 'Paris, US'],
  ['paris texas usa', 'Paris, US'],
  ['London ON', 'London, CA'],
  ['Houston TX 77002', 'Houston, US'],
  ['München, Deutschland', 'Munich, DE'],
  ['Mecca', 'Mecca, SA'],
  ['Bombay', 'Mumbai, IN'],
  ['القاهرة', 'Cairo, EG'],
  ['جده', 'Jeddah, SA'],
  ['الخرطوم', 'Khartoum, SD'],
  ['서울', 'Seoul, KR'],
  ['சென்னை', 'Chennai, IN'],
  ['Toronto, ON, Canada', 'Toronto, CA'],
  ['melbourne vic australia', 'Melbourne, AU'],
  ['Bradford, West Yorkshire', 'Bradford, GB'],
  ['Boston Lincolnshire', 'Boston, GB'],
  ['Ilford', 'Ilford, GB'],
  ['Ilford, Essex, UK', 'Ilford, GB'],
  ['München, Bayern', 'Munich, DE'],
  ['Bodh Gaya', 'Bodh Gaya, IN'],
  ['Medjugorje', 'Međugorje, BA'],
  ['Knock', 'Knock, IE'],
  ['Walsingham', 'Little Walsingham, GB'],
  ['Kedarnath', 'Kedārnāth, IN'],
  ['Assisi', 'Assisi, IT'],
  ['شفشاون', 'Chefchaouen, MA'],
  ['צפת', 'Safed, IL'],
])('"%s" finds %s first', (query, expected) => {
  expect(label(searchCities(query)[0])).toBe(expected);
});

test.each([
  ['Newcastle', 'Europe/London', 'Newcastle upon Tyne, GB'],
  ['Newcastle', 'Australia/Sydney', 'Newcastle, AU'],
  ['Newcastle, South Africa', 'Europe/London', 'Newcastle, ZA'],
  ['London', 'America/Toronto', 'London, CA'],
  ['Hyderabad', 'Asia/Karachi', 'Hyderabad, PK'],
  ['Roma', 'America/Chicago', 'Rome, IT'],
  ['Roma', 'Australia/Brisbane', 'Rome, IT'],
  ['St. Petersburg', 'America/New_York', 'Saint Petersburg, RU'],
  ['Birmingham', 'America/Chicago', 'Birmingham, US'],
  ['Mecca', 'America/Los_Angeles', 'Mecca, SA'],
])('"%s" on a phone in %s finds %s first', (query, phoneZone, expected) => {
  expect(label(searchCities(query, phoneZone)[0])).toBe(expected);
});

test('a zone’s older name favours the same places', () => {
  expect(searchCities('ka', 'Asia/Calcutta')).toEqual(searchCities('ka', 'Asia/Kolkata'));
  expect(searchCities('ka', 'Asia/Calcutta')).not.toEqual(searchCities('ka'));
});

test.each([
  ['Hanoi', /^Hanoi/],
  ['Da Nang', /^Da Nang/],
  ['Bergen', /^Vestland/],
  ['Casablanca', /^Casablanca/],
])('%s is in its own region', (query, region) => {
  expect(searchCities(query)[0].region).toMatch(region);
});

test.each(['Hanoi', 'Ümraniye, Istanbul', 'Kofu, Yamanashi', 'Ezhou'])(
  '%s is listed once',
  query => {
    const names = searchCities(query).map(city => searchKey(city.name));
    expect(names.filter(name => name === names[0])).toHaveLength(1);
  },
);

test('a result carries its region, country, position and zone', () => {
  expect(searchCities('Paris, TX')[0]).toMatchObject({
    region: 'Texas',
    country: 'US',
    lat: 33.66,
    lon: -95.56,
    timeZone: 'America/Chicago',
  });
});

test.each([
  '',
  '  ',
  '???',
  '12345',
  '🙏',
  'Hogwarts',
  'Paris, Japan',
  'Karachi, Texas',
  'Hogwarts, Scotland',
  `London${' '.repeat(LONGEST_CITY_QUERY)}`,
])('"%s" finds nothing', query => expect(searchCities(query)).toEqual([]));

test('any place is found by the words that its suggestion shows', () => {
  fc.assert(
    fc.property(fc.nat(openAtlas().size - 1), id => {
      const city = openAtlas().city(id);
      expect(
        searchCities(`${city.name}, ${city.county}, ${city.region}, ${countryName(city.country)}`),
      ).toContainEqual(city);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['the city, not a district', 51.5, -0.13, 'UTC', 'London', 'Europe/London'],
  ['a town beside a larger city', 42.32, -83.18, 'America/Detroit', 'Dearborn', 'America/Detroit'],
  [
    'the city’s zone over a phone left on home time',
    -36.85,
    174.76,
    'Europe/London',
    'Auckland',
    'Pacific/Auckland',
  ],
  ['the phone’s side of a border', 65.84, 24.13, 'Europe/Helsinki', 'Haparanda', 'Europe/Helsinki'],
  [
    'coordinates, far from any town',
    -25.34,
    131.04,
    'Australia/Darwin',
    '-25.34°, 131.04°',
    'Australia/Darwin',
  ],
])('a position takes %s', (_what, lat, lon, phoneZone, name, timeZone) => {
  const place = placeAt(
    { lat, lon },
    cities.near({ lat, lon }),
    phoneZone,
    Date.parse('2027-01-15'),
  );
  expect(place).toMatchObject({ lat, lon, name, timeZone });
});

test('beside a border the phone’s zone wins, even in the months when both sides agree', () => {
  const tweedHeads = { lat: -28.18, lon: 153.54 };
  const place = placeAt(
    tweedHeads,
    cities.near(tweedHeads),
    'Australia/Sydney',
    Date.parse('2027-09-01'),
  );
  expect(place.timeZone).toBe('Australia/Sydney');
});

test('the list is not evaluated until something is looked for', () => {
  const evaluate = jest.fn(() => jest.requireActual('./cities.generated.json'));
  jest.isolateModules(() => {
    jest.doMock('./cities.generated.json', evaluate);
    const fresh = require('.');
    fresh.searchCities('');
    expect(evaluate).not.toHaveBeenCalled();
    fresh.searchCities('Oslo');
    expect(evaluate).toHaveBeenCalledTimes(1);
  });
});
