import { route, type ParamsOf } from '../../../libs/core/route';
import { CalculationScreen } from './calculation/CalculationScreen';
import { CompassScreen, JerusalemCompassScreen } from './compass/CompassScreen';
import { HolyDaysScreen } from './holyDays/HolyDaysScreen';
import { CitySearchScreen } from './location/CitySearchScreen';
import { LocationScreen } from './location/LocationScreen';
import { HoursScreen, PrayerTimesScreen } from './prayerTimes/PrayerTimesScreen';
import { TimetableScreen } from './timetable/TimetableScreen';

export const routes = {
  PrayerTimes: route(() => PrayerTimesScreen, { title: 'times.title' }),
  Hours: route(() => HoursScreen, { title: 'common.explore.Hours.title' }),
  HolyDays: route(() => HolyDaysScreen, { title: 'common.explore.HolyDays.title' }),
  Timetable: route(() => TimetableScreen, { title: 'times.timetable.title' }),
  Calculation: route(() => CalculationScreen, { title: 'times.calculation.title' }),
  Compass: route(() => CompassScreen, { title: 'times.compass.title' }),
  JerusalemCompass: route(() => JerusalemCompassScreen, {
    title: 'common.explore.JerusalemCompass.title',
  }),
  Location: route(() => LocationScreen, { title: 'times.place.title' }),
  CitySearch: route(() => CitySearchScreen, { title: 'times.search.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
