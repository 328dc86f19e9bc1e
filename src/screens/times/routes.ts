import { route, type ParamsOf } from '../../../libs/core/route';
import { CalculationScreen } from './calculation/CalculationScreen';
import { CompassScreen } from './compass/CompassScreen';
import { CitySearchScreen } from './location/CitySearchScreen';
import { LocationScreen } from './location/LocationScreen';
import { PrayerTimesScreen } from './prayerTimes/PrayerTimesScreen';
import { TimetableScreen } from './timetable/TimetableScreen';

export const routes = {
  PrayerTimes: route(PrayerTimesScreen, { title: 'times.title' }),
  Timetable: route(TimetableScreen, { title: 'times.timetable.title' }),
  Calculation: route(CalculationScreen, { title: 'times.calculation.title' }),
  Compass: route(CompassScreen, { title: 'times.compass.title' }),
  Location: route(LocationScreen, { title: 'times.place.title' }),
  CitySearch: route(CitySearchScreen, { title: 'times.search.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
