import { utcOffsetMinutesAt } from '../../../libs/domain/localDate';
import { usableZone } from './usableZone';

test('a real zone keeps its name', () => {
  expect(usableZone('Pacific/Apia')).toBe('Pacific/Apia');
});

test.each([
  ['GMT+05:30', 330],
  ['GMT-05:00', -300],
  [null, 60],
])('%s becomes a zone that keeps the same time', (name, offset) => {
  const july = Object.assign(new Date('2027-07-01'), { getTimezoneOffset: () => -offset });
  expect(utcOffsetMinutesAt(july.getTime(), usableZone(name, july))).toBe(offset);
});
