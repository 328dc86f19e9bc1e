import { CalculationScreen } from '../../screens/Calculation/CalculationScreen';
import { CompassScreen } from '../../screens/Compass/CompassScreen';
import { CitySearchScreen } from '../../screens/Place/CitySearchScreen';
import { LocationScreen } from '../../screens/Place/LocationScreen';
import { PrayerTimesScreen } from '../../screens/PrayerTimes/PrayerTimesScreen';
import { RemindersScreen } from '../../screens/Reminders/RemindersScreen';
import { TimetableScreen } from '../../screens/Timetable/TimetableScreen';
import { route } from '../route';

export const timesRoutes = {
  PrayerTimes: route(PrayerTimesScreen, { title: 'times.title' }),
  Timetable: route(TimetableScreen, { title: 'times.timetable.title' }),
  Calculation: route(CalculationScreen, { title: 'times.calculation.title' }),
  Compass: route(CompassScreen, { title: 'times.compass.title' }),
  Location: route(LocationScreen, { title: 'times.place.title' }),
  CitySearch: route(CitySearchScreen, { title: 'times.search.title' }),
  Reminders: route(RemindersScreen, { title: 'times.reminders.title' }),
};
