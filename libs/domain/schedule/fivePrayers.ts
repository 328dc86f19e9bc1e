import { weekdayOf } from '../localDate';
import { prayerTimesOn } from '../prayerTimes';
import { PRAYERS, type Prayer } from '../times/calculation';
import { isInRamadan } from '../times/hijri';
import type { Moment, Schedule } from './moment';

const FRIDAY = 5;
const MEALS: Partial<Record<Prayer, Moment['meal']>> = { fajr: 'suhoor', maghrib: 'iftar' };

export const fivePrayers: Schedule = (date, { place, calculation, hijriShift }) => {
  const times = prayerTimesOn(date, place, calculation);
  const fasting = isInRamadan(date, hijriShift);
  return PRAYERS.map(id => ({
    id,
    name: id === 'dhuhr' && weekdayOf(date) === FRIDAY ? 'jumuah' : id,
    at: times[id],
    meal: fasting ? MEALS[id] : undefined,
    date,
    estimated: times.estimated,
  }));
};
