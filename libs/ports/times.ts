import type { City, Position } from '../domain/times/place';
import type { PrayerSettings } from '../domain/times/settings';
import type { Observer, Stop } from './listening';

export interface TimesBackend {
  /** Gives only the fields that the member has set. */
  watchSettings(observer: Observer<Partial<PrayerSettings>>): Stop;
  updateSettings(changes: Partial<PrayerSettings>): Promise<void>;
}

/** The list is loaded by the first call. */
export interface CityList {
  /** Best first. */
  search(query: string): City[];
  near(position: Position): City[];
}

export interface TimesDevice {
  cities: CityList;
}
