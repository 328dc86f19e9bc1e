import { addDays, DAY_MS, localDateAt, startOfDate } from '../../libs/domain/localDate';
import { lunationsAfter, sunLongitudeAt, sunReaches } from './sky';

const ZONE = 'Asia/Shanghai';

const dateAt = (instant: number) => localDateAt(instant, ZONE);
const majorTermOn = (instant: number) =>
  Math.floor(sunLongitudeAt(startOfDate(dateAt(instant), ZONE)) / 30);

/** The first days of months 11, 12 and 1 to 10, from the month that holds the winter solstice of `year`. */
function monthsFromSolstice(year: number) {
  const [solstice, next] = [sunReaches(270, year), sunReaches(270, year + 1)];
  const months = lunationsAfter(solstice - 32 * DAY_MS, 15).filter(
    ({ end }) => dateAt(end) > dateAt(solstice) && dateAt(end) <= dateAt(next),
  );
  // Of thirteen, the first in which the sun reaches no multiple of 30° is the leap month.
  const leap =
    months.length === 13 &&
    months.find(({ start, end }) => majorTermOn(start) === majorTermOn(end));
  return months.filter(month => month !== leap).map(({ start }) => dateAt(start));
}

/** The dates of the lunar year that begins in `year`. */
export function chineseDates(year: number) {
  const firstDays = [...monthsFromSolstice(year - 1), ...monthsFromSolstice(year)];
  const lunar = (month: number, day: number) => addDays(firstDays[month + 1]!, day - 1);
  return {
    lunarNewYear: lunar(1, 1),
    jadeEmperor: lunar(1, 9),
    lanternFestival: lunar(1, 15),
    earthGod: lunar(2, 2),
    secondFullMoon: lunar(2, 15),
    guanyin: lunar(2, 19),
    xuanwu: lunar(3, 3),
    mazu: lunar(3, 23),
    buddhasBirthday: lunar(4, 8),
    luDongbin: lunar(4, 14),
    dragonBoat: lunar(5, 5),
    guanDi: lunar(6, 24),
    qixi: lunar(7, 7),
    ghostFestival: lunar(7, 15),
    midAutumn: lunar(8, 15),
    nineEmperors: lunar(9, 1),
    doubleNinth: lunar(9, 9),
    xiayuan: lunar(10, 15),
    laba: lunar(12, 8),
    kitchenGod: lunar(12, 23),
    qingming: dateAt(sunReaches(15, year)),
    xiazhi: dateAt(sunReaches(90, year)),
    dongzhi: dateAt(sunReaches(270, year)),
  };
}
