import { rawTimeZones } from '@vvo/tzdb';
import { cities } from '../../../services/cities';
import { searchZones } from './searchZones';

const search = query => searchZones(query, cities.search);

test.each([
  ['UK', 'Europe/London'],
  ['u.k.', 'Europe/London'],
  ['England', 'Europe/London'],
  ['USA', 'America/New_York'],
  ['US', 'America/New_York'],
  ['united states', 'America/New_York'],
  ['UTC', 'UTC'],
  ['gmt', 'UTC'],
  ['Mecca', 'Asia/Riyadh'],
  ['Makkah', 'Asia/Riyadh'],
  ['India', 'Asia/Kolkata'],
  ['ind', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['China', 'Asia/Shanghai'],
  ['Brazil', 'America/Sao_Paulo'],
  [' SÃO  paulo ', 'America/Sao_Paulo'],
  ['Australia', 'Australia/Sydney'],
  ['Canada', 'America/Toronto'],
  ['Spain', 'Europe/Madrid'],
  ['Georgia', 'Asia/Tbilisi'],
  ['Ireland', 'Europe/Dublin'],
  ['PST', 'America/Los_Angeles'],
  ['Pacific time', 'America/Los_Angeles'],
  ['Eastern', 'America/New_York'],
  ['Europe/Paris', 'Europe/Paris'],
  ['Amritsar', 'Asia/Kolkata'],
  ['Salt Lake City', 'America/Denver'],
])('%s finds %s first', (query, zone) => expect(search(query)[0]).toBe(zone));

test('every country’s name finds one of its own zones first', () => {
  const countryOf = name => rawTimeZones.find(zone => zone.name === name)?.countryName;
  const countries = [...new Set(rawTimeZones.map(zone => zone.countryName))];
  expect(countries.filter(country => countryOf(search(country)[0]) !== country)).toEqual([]);
});

test('nonsense finds nothing', () => expect(search('qqzzx')).toEqual([]));
