import i18next from 'i18next';
import { searchZones } from '../../src/screens/account/timeZone/searchZones';
import { searchCities } from '../../src/services/cities';
import { en } from './en';
import { countryName, placeName, zoneName } from './places';

test.each([
  ['es', 'Londres, Reino Unido', 'Londres', 'Reino Unido'],
  ['es', 'Toledo, Estados Unidos', 'Toledo', 'Estados Unidos'],
  ['pt', 'Córdoba, Espanha', 'Córdoba', 'Espanha'],
  ['pt', 'sao paulo', 'São Paulo', 'Brasil'],
  ['ar', 'القاهرة، مصر', 'القاهرة', 'مصر'],
  ['ar', 'باريس، فرنسا', 'باريس', 'فرنسا'],
  ['ar', 'طرابلس، لبنان', 'طرابلس', 'لبنان'],
  ['ar', 'مكة', 'مكة المكرمة', 'المملكة العربية السعودية'],
])('in %s, the city "%s" is %s, %s', (language, query, name, country) => {
  i18next.changeLanguage(language);
  const [city] = searchCities(query);
  expect([placeName(city), countryName(city.country)]).toEqual([name, country]);
});

test.each([
  ['es', 'alemania', 'Berlín'],
  ['es', 'estados unidos', 'Nueva York'],
  ['pt', 'japao', 'Tóquio'],
  ['pt', 'Germany', 'Berlim'],
  ['ar', 'السعودية', 'الرياض'],
  ['ar', 'لندن', 'لندن'],
])('in %s, the zone of "%s" is %s', (language, query, name) => {
  i18next.changeLanguage(language);
  expect(zoneName(searchZones(query, searchCities)[0])).toBe(name);
});

test.each(Object.keys(en.cities))('%s is a city that can be chosen', key => {
  const [{ country, name }] = searchCities(`${key.slice(3)}, ${key.slice(0, 2)}`);
  expect(`${country} ${name}`).toBe(key);
});
