import { CalculationMethod, CalculationParameters } from 'adhan';
import { daysBetween, type LocalDate } from '../localDate';
import type { Method } from './calculation';
import { heightNear } from './heights';
import { isInRamadan } from './hijri';
import type { Position } from './place';

type Minutes = Partial<CalculationParameters['methodAdjustments']>;

/** How far the sun is below the horizon, and the minutes that the authority adds. */
function byAngles(angles: { fajr: number; maghrib?: number; isha: number }, minutes?: Minutes) {
  const parameters = new CalculationParameters(
    'Other',
    angles.fajr,
    angles.isha,
    0,
    angles.maghrib,
  );
  Object.assign(parameters.methodAdjustments, minutes);
  return parameters;
}

const longerDay = (minutes: number): Minutes => ({ sunrise: -minutes, maghrib: minutes });

/** From high ground the sun is seen for longer, by about this many minutes at each end of the day. */
const minutesOfDip = (metres: number) => 0.16 * Math.sqrt(metres);

/** It climbs from 15° to 18° through May, and falls back through July. */
function russianSummerIsha(date: LocalDate) {
  const june = `${date.slice(0, 4)}-06`;
  const daysFromJune = Math.max(
    0,
    daysBetween(date, `${june}-01`),
    daysBetween(`${june}-30`, date),
  );
  return Math.max(15, 18 - daysFromJune / 10);
}

/** A box that holds the state's towns. */
const isInKelantan = ({ lat, lon }: Position) =>
  lat > 4.65 && lat < 6.3 && lon > 101.4 && lon < 102.47;

/** docs/prayer-times.md says where each national method's figures come from. */
export const METHOD_PARAMETERS: Record<
  Method,
  (place: Position, date: LocalDate) => CalculationParameters
> = {
  MWL: CalculationMethod.MuslimWorldLeague,
  ISNA: CalculationMethod.NorthAmerica,
  Egypt: CalculationMethod.Egyptian,
  Makkah: (_place, date) =>
    Object.assign(CalculationMethod.UmmAlQura(), { ishaInterval: isInRamadan(date) ? 120 : 90 }),
  Karachi: CalculationMethod.Karachi,
  Moonsighting: CalculationMethod.MoonsightingCommittee,
  Jafari: () => byAngles({ fajr: 16, maghrib: 4, isha: 14 }),
  Twelve: () => byAngles({ fajr: 12, isha: 12 }),
  Albania: () =>
    byAngles(
      { fajr: 18, isha: 17 },
      { fajr: -4.5, sunrise: -4, dhuhr: 7, asr: 3, maghrib: 6, isha: 0.5 },
    ),
  Algeria: () => byAngles({ fajr: 18, isha: 17 }, { dhuhr: 1, asr: 1, maghrib: 3 }),
  Azerbaijan: () => byAngles({ fajr: 16, maghrib: 3.6, isha: 15 }),
  Bahrain: () => byAngles({ fajr: 18, isha: 18 }, { fajr: -1, dhuhr: 1, ...longerDay(1) }),
  Bosnia: () => byAngles({ fajr: 18, isha: 16 }, { dhuhr: 1, ...longerDay(5.5) }),
  Dubai: CalculationMethod.Dubai,
  Indonesia(place) {
    const metres = heightNear(place);
    // Lowland towns all share one horizon.
    const dip = metres < 200 ? 0 : minutesOfDip(metres);
    const margins = { fajr: 2.5, dhuhr: 3.5, asr: 2.5, isha: 2.5, ...longerDay(3.2 + dip) };
    return byAngles({ fajr: 20, isha: 18 }, margins);
  },
  Jordan: place => byAngles({ fajr: 18, isha: 18 }, longerDay(2 + minutesOfDip(heightNear(place)))),
  Kazakhstan({ lat }) {
    const margin = lat < 48 ? 3 : 5;
    return byAngles({ fajr: 15, isha: 15 }, { dhuhr: margin, asr: margin, ...longerDay(margin) });
  },
  Kuwait: CalculationMethod.Kuwait,
  Malaysia: place =>
    byAngles(
      { fajr: 18, isha: isInKelantan(place) ? 17 : 18 },
      { fajr: 1, sunrise: -0.5, dhuhr: 2.5, asr: 1.5, maghrib: 2, isha: 1.5 },
    ),
  Morocco(place) {
    const dip = 0.7 * minutesOfDip(heightNear(place));
    const margins = { fajr: -0.5, sunrise: -3 - dip, dhuhr: 5, maghrib: 4 + dip };
    return byAngles({ fajr: 19, isha: 17 }, margins);
  },
  Oman: () => byAngles({ fajr: 18, isha: 18 }, { dhuhr: 5.5, asr: 5.5, maghrib: 5.5, isha: 0.5 }),
  Portugal: () => byAngles({ fajr: 18, isha: 17 }, { dhuhr: 5.5, maghrib: 3.5, isha: -3.5 }),
  Qatar: CalculationMethod.Qatar,
  Russia({ lat }, date) {
    // South of 49° every summer night gets dark, and needs no rule of its own.
    const isha = lat < 49 ? 15 : russianSummerIsha(date);
    return byAngles({ fajr: 18, isha }, { dhuhr: 5, ...longerDay(5) });
  },
  Singapore: CalculationMethod.Singapore,
  Tehran: CalculationMethod.Tehran,
  Tunisia: () =>
    byAngles({ fajr: 18, isha: 18 }, { fajr: -0.5, dhuhr: 7, maghrib: 2.5, isha: 0.5 }),
  Turkey: CalculationMethod.Turkey,
};
