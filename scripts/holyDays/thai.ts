// Thailand's lunar calendar is arithmetic, by the Suriyayatra's mean sun and moon.
import { addDays, type LocalDate } from '../../libs/domain/localDate';

const ERA_BEGAN = 638;
/** Every later year is counted on from this one. */
const KNOWN_ASALHA = { year: 2021, date: '2021-07-24' };

/** The moon's age at the solar new year, in lunar days, and whether the calendar has slipped a day behind it. */
function newYearOf(year: number) {
  const eightHundredths = (year - ERA_BEGAN) * 292_207 + 373;
  const days = Math.floor(eightHundredths / 800) + 1;
  const isLongSolarYear = 800 - (eightHundredths % 800) <= 207;
  const excess = days * 11 + 650;
  return {
    moonAge: (Math.floor(excess / 692) + days) % 30,
    needsDay: excess % 692 <= (isLongSolarYear ? 126 : 137),
  };
}

function hasLeapMonth(year: number) {
  const [age, nextAge] = [newYearOf(year).moonAge, newYearOf(year + 1).moonAge];
  return age <= 5 || (age >= 24 && nextAge > 5);
}

function daysIn(year: number) {
  // A year never takes both, so the leap day waits for the next.
  const hasLeapDay =
    newYearOf(year).needsDay || (hasLeapMonth(year - 1) && newYearOf(year - 1).needsDay);
  return hasLeapMonth(year) ? 384 : 354 + Number(hasLeapDay);
}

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
