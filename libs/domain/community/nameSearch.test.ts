import { matchesName, searchPrefixOf } from './nameSearch';

test.each([
  ['Élodie Marchand', '  ELODIE   m', true],
  ['Élodie Marchand', 'march', true],
  ['Nguyễn Thùy Linh', 'nguyen thuy', true],
  ['Søren Lindqvist', 'soren', true],
  ['Иван Соколов', 'СОК', true],
  ['Ελένη Παππά', 'ΕΛΕΝ', true],
  ['نُور الهدى', 'نور', true],
  ['김지우', '김지', true],
  ['佐藤 春香', '春', true],
  ['Élodie Marchand', 'lodie', false],
  ['Élodie Marchand', '.*', false],
])('%s, searched as %p: %p', (name, typed, found) => {
  expect(matchesName(name, searchPrefixOf(typed))).toBe(found);
});
