import { MINUTE_MS } from '../localDate';
import { prayerTimesOn } from '../prayerTimes';
import {
  customaryIn,
  LARGEST_OFFSET_MINUTES,
  PRAYERS,
  type Calculation,
  type Offsets,
} from './calculation';
import type { Place } from './place';
import type { PrayerSettings } from './settings';

/** The first release's defaults, in the countries where they have been corrected since. */
const FORMER_DEFAULTS: Record<string, Calculation> = {
  AZ: { method: 'MWL' },
  BH: { method: 'MWL' },
  DZ: { method: 'MWL' },
  EH: { method: 'MWL' },
  ID: { method: 'Singapore' },
  JO: { method: 'MWL' },
  KZ: { method: 'MWL', asr: 'Hanafi' },
  MA: { method: 'MWL' },
  MY: { method: 'Singapore' },
  OM: { method: 'MWL' },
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
  const { offsets, confirmedOffsets, highLatitudeRule } = settings;
  const former = FORMER_DEFAULTS[place?.country ?? ''];
  const unconfirmed = PRAYERS.filter(
    prayer => offsets[prayer] && offsets[prayer] !== confirmedOffsets[prayer],
  );
  if (!place || !former || unconfirmed.length === 0) {
    return offsets;
  }
  const corrected = customaryIn(place.country);
  const ownMethod = settings.method === corrected.method ? null : settings.method;
  const timesBy = ({ method, asr }: Calculation) =>
    prayerTimesOn(FIRST_RELEASE_DATE, place, {
      method: ownMethod ?? method,
      asr: settings.asr ?? asr,
      highLatitudeRule,
    });
  const [before, after] = [timesBy(former), timesBy(corrected)];
  const remainders = unconfirmed.map(prayer => [
    prayer,
    remainderOf(offsets[prayer], (after[prayer] - before[prayer]) / MINUTE_MS),
  ]);
  return { ...offsets, ...Object.fromEntries(remainders) };
}
