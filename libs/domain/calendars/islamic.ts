import { dateOfHijri, hijriDateOf, type HijriShift } from '../times/hijri';
import { moved, type Dates, type Rule } from './rule';

const eve = { begins: 'eve', varies: 'sighting' } as const;
const sunni = { branches: ['sunni'] } as const;
const shia = { branches: ['shia'] } as const;

export function islamicDays(shift: HijriShift) {
  const hijri =
    (day: number, month: number): Dates =>
    civilYear => {
      const year = hijriDateOf(`${civilYear}-07-01`)?.year ?? 0;
      // A lunar year is the shorter, so a civil year can touch three of them.
      return [-1, 0, 1].flatMap(
        step => dateOfHijri({ year: year + step, month, day }, shift) ?? [],
      );
    };
  // A night comes before the day whose number it has.
  const nightOf = (day: number, month: number) =>
    ({ on: moved(hijri(day, month), -1), begins: 'night', varies: 'sighting' }) as const;

  return [
    { id: 'islamicNewYear', on: hijri(1, 1), ...eve },
    { id: 'ashura', on: hijri(10, 1), ...eve, ...sunni },
    { id: 'ashuraOfKarbala', on: hijri(10, 1), ...eve, ...shia },
    { id: 'arbaeen', on: hijri(20, 2), ...eve, ...shia },
    { id: 'mawlid', on: hijri(12, 3), ...eve, ...sunni },
    { id: 'mawlid', on: hijri(17, 3), ...eve, ...shia },
    { id: 'imamAli', on: hijri(13, 7), ...eve, ...shia },
    { id: 'miraj', ...nightOf(27, 7), ...sunni },
    { id: 'mabath', on: hijri(27, 7), ...eve, ...shia },
    { id: 'midShaban', ...nightOf(15, 8) },
    {
      id: 'ramadan',
      on: hijri(1, 9),
      until: moved(hijri(1, 10), -1),
      season: true,
      counted: true,
      ...eve,
    },
    { id: 'laylatAlQadr', ...nightOf(27, 9), ...sunni },
    { id: 'laylatAlQadr', ...nightOf(23, 9), ...shia },
    { id: 'eidAlFitr', on: hijri(1, 10), ...eve },
    { id: 'dhulHijjah', on: hijri(1, 12), days: 10, season: true, counted: true, ...eve },
    { id: 'arafah', on: hijri(9, 12), varies: 'sighting' },
    { id: 'eidAlAdha', on: hijri(10, 12), days: 4, ...eve },
    { id: 'ghadir', on: hijri(18, 12), ...eve, ...shia },
  ] as const satisfies Rule[];
}
