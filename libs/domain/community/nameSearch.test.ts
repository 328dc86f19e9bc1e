import { matchesName } from './nameSearch';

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
  ['佐藤春香', '春香', true],
  ['Eve María de la Cruz', 'de la Cruz', true],
  ['Eve María de la Cruz', 'eve cruz', true],
  ['🙏 Mira Sol', 'mira', true],
  ['Mary-Jane O’Neil', 'jane oneil', true],
  ['فاطمة الزهراء', 'فاطمه', true],
  ['فاطمة الزهراء', 'زهراء', true],
  ['علی رضا', 'علي', true],
  ['🙏🕯️', '🙏', true],
  ['Élodie Marchand', 'lodie', false],
  ['Élodie Marchand', '.*', false],
])('%s, searched as %p: %p', (name, typed, found) => {
  expect(matchesName(name, typed)).toBe(found);
});
