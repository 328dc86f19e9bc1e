import { MINUTE_MS } from '../localDate';
import { prayerTimesOn } from '../prayerTimes';
import {
  customaryIn,
  LARGEST_OFFSET_MINUTES,
  PRAYERS,
  withChoices,
  type Calculation,
  type Method,
  type Offsets,
} from './calculation';
import type { Place } from './place';
import type { PrayerSettings } from './settings';

/** The first release's defaults, in the countries whose method has been corrected since. It had no margins. */
const FORMER_DEFAULTS: Record<string, Calculation> = {
  AL: { method: 'MWL' },
  AZ: { method: 'MWL' },
  BA: { method: 'MWL' },
  BG: { method: 'MWL' },
  BH: { method: 'MWL' },
  CY: { method: 'MWL' },
  DZ: { method: 'MWL' },
  EH: { method: 'MWL' },
  GE: { method: 'MWL' },
  HR: { method: 'MWL' },
  ID: { method: 'Singapore' },
  JO: { method: 'MWL' },
  KZ: { method: 'MWL', asr: 'Hanafi' },
  MA: { method: 'MWL' },
  MY: { method: 'Singapore' },
  OM: { method: 'MWL' },
  PT: { method: 'MWL' },
  RU: { method: 'MWL' },
  TN: { method: 'MWL' },
};

/** Two methods differ by season, and this is the season in which those offsets were chosen. */
const FIRST_RELEASE_DATE = '2027-01-08';

/** What is left of an offset once its time has moved by `correction` minutes. */
function remainderOf(offset: number, correction: number) {
  // Times are rounded, so one minute more is still the same correction.
  const isCovered = offset * correction > 0 && Math.abs(offset) <= Math.abs(correction) + 1;
  const rest = isCovered ? 0 : offset - correction;
  return Math.max(-LARGEST_OFFSET_MINUTES, Math.min(LARGEST_OFFSET_MINUTES, rest));
}

/**
 * The offsets to apply. One from the first release may have made up for a wrong default, so only
 * what goes beyond the correction still counts. Nothing is rewritten, so a saved document, a cache
 * and an unsent change all come out alike.
 */
export function offsetsInUse(settings: PrayerSettings, place: Place | null): Offsets {
  const { offsets, confirmedOffsets } = settings;
  const unconfirmed = PRAYERS.filter(
    prayer => offsets[prayer] && offsets[prayer] !== confirmedOffsets[prayer],
  );
  if (!place || unconfirmed.length === 0) {
    return offsets;
  }
  const corrected = customaryIn(place.country, place);
  const former = FORMER_DEFAULTS[place.country ?? ''] ?? { ...corrected, maghribMargin: 0 };
  // Of the methods that replaced a default, that release offered only Turkey's. Any other was chosen after the offset.
  const isNewMethod = corrected.method !== former.method && corrected.method !== 'Turkey';
  const chosenThen = isNewMethod && settings.method === corrected.method ? null : settings.method;
  const timesBy = (custom: Calculation, method: Method | null) =>
    prayerTimesOn(FIRST_RELEASE_DATE, place, withChoices(custom, { ...settings, method }));
  const [before, after] = [timesBy(former, chosenThen), timesBy(corrected, settings.method)];
  const remainders = unconfirmed.map(prayer => [
    prayer,
    remainderOf(offsets[prayer], (after[prayer] - before[prayer]) / MINUTE_MS),
  ]);
  return { ...offsets, ...Object.fromEntries(remainders) };
}
