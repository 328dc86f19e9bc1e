// Writes the dates that take too much astronomy to work out on a phone.
import { writeFileSync } from 'node:fs';
import { localDateAt } from '../../libs/domain/localDate';
import { chineseDates } from './chinese';
import { indianDates } from './indian';
import { sunReaches } from './sky';
import { thaiDates } from './thai';
import { tibetanDates } from './tibetan';

const OUTPUT = 'libs/domain/calendars/dates.generated.json';
const [FIRST_YEAR, LAST_YEAR] = [2023, 2050];

function datesOf(year: number): Record<string, string> {
  const sunDate = (degrees: number, zone: string) => localDateAt(sunReaches(degrees, year), zone);
  return {
    ...indianDates(year),
    ...chineseDates(year),
    ...thaiDates(year),
    ...tibetanDates(year),
    risshun: sunDate(-45, 'Asia/Tokyo'),
    shunbun: sunDate(0, 'Asia/Tokyo'),
    shubun: sunDate(180, 'Asia/Tokyo'),
    marchEquinox: sunDate(0, 'UTC'),
    juneSolstice: sunDate(90, 'UTC'),
    septemberEquinox: sunDate(180, 'UTC'),
    decemberSolstice: sunDate(270, 'UTC'),
  };
}

const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) =>
  datesOf(FIRST_YEAR + index),
);
// One string for each day, so that loading the table builds no arrays.
const table = Object.keys(years[0]!).map(name => [name, years.map(dates => dates[name]).join(' ')]);

writeFileSync(OUTPUT, `${JSON.stringify(Object.fromEntries(table), null, 2)}\n`);
console.log(`${OUTPUT}: ${table.length} days, ${FIRST_YEAR} to ${LAST_YEAR}`);
