import { yearlySaving } from './saving';

test.each([
  [2.99, 24.99, 30],
  [4.99, 29.99, 49],
  [5, 54, 10],
  [400, 3_600, 25],
  [1, 12, 0],
  [1, 15, 0],
  [0, 0, 0],
])('%d a month against %d a year saves %i%%', (monthly, yearly, percent) => {
  expect(yearlySaving(monthly, yearly)).toBe(percent);
});
