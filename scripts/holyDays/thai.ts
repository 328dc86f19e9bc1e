// Thailand's lunar calendar counts days, but its almanac chooses the leap years. The Suriyayatra's
// arithmetic does not always give them: it puts a leap day in 2014, which had none.
import { addDays, type LocalDate } from '../../libs/domain/localDate';

/** Every later year is counted on from this one. */
const KNOWN_ASALHA = { year: 2021, date: '2021-07-24' };

// Up to 2050, as listed in vacanza/holidays (MIT).
const LEAP_MONTH_YEARS = [2023, 2026, 2029, 2031, 2034, 2037, 2040, 2043, 2045, 2048, 2050];
const LEAP_DAY_YEARS = [2025, 2032, 2035, 2041, 2046];

const hasLeapMonth = (year: number) => LEAP_MONTH_YEARS.includes(year);

const daysIn = (year: number) =>
  hasLeapMonth(year) ? 384 : 354 + Number(LEAP_DAY_YEARS.includes(year));

// Both the leap month and the leap day come just before Asalha.
const asalhaIn = (year: number): LocalDate =>
  year === KNOWN_ASALHA.year ? KNOWN_ASALHA.date : addDays(asalhaIn(year - 1), daysIn(year));

export function thaiDates(year: number) {
  const asalha = asalhaIn(year);
  const visakha = addDays(asalha, daysIn(year) === 355 ? -60 : -59);
  return {
    maghaPuja: addDays(visakha, hasLeapMonth(year) ? -89 : -88),
    visakha,
    asalha,
    pavarana: addDays(asalha, 89),
  };
}
