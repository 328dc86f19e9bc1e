// The Phugpa calendar is arithmetic: mean motions from the year 806, and two small tables of corrections.
import { addDays } from '../../libs/domain/localDate';

const JULIAN_DAY_OF_1970 = 2_440_588;
const MOON_QUARTER = [0, 5, 10, 15, 19, 22, 24, 25];
const SUN_QUARTER = [0, 6, 10, 11];

/** Reads a quarter-wave table at a fraction of the whole circle. The result is in sixtieths of a day. */
function correction(quarter: number[], turns: number) {
  const half = turns % 0.5;
  const step = Math.min(half, 0.5 - half) * 4 * (quarter.length - 1);
  const [below, above] = [quarter[Math.floor(step)]!, quarter[Math.ceil(step)]!];
  return (turns % 1 < 0.5 ? 1 : -1) * (below + (above - below) * (step % 1));
}

/** Where a month is doubled, this is the second, regular one. */
function dateOf(year: number, month: number, day: number) {
  const months = Math.floor((67 * (12 * (year - 806) + month - 3) + 78) / 65);
  const elapsed = months + day / 30;
  const meanDate = (elapsed * 167_025) / 5656 + 2_015_501 + 4783 / 5656;
  const moon = correction(MOON_QUARTER, (months * 253 + 475) / 3528 + day / 28);
  const sun = correction(SUN_QUARTER, (elapsed * 65 + 743) / 804 - 1 / 4);
  return addDays('1970-01-01', Math.floor(meanDate + (moon - sun) / 60) - JULIAN_DAY_OF_1970);
}

export const tibetanDates = (year: number) => ({
  losar: addDays(dateOf(year - 1, 12, 30), 1),
  chotrulDuchen: dateOf(year, 1, 15),
  sagaDawa: dateOf(year, 4, 15),
  chokhorDuchen: dateOf(year, 6, 4),
  lhababDuchen: dateOf(year, 9, 22),
});
