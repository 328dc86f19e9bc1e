import type { City, Position } from '../domain/times/place';
import type { Observer, Stop } from './listening';

/** The list is loaded by the first call. */
export interface CityList {
  /** Best first, favouring the phone's zone. */
  search(query: string, phoneZone?: string): City[];
  near(position: Position): City[];
}

export interface Compass {
  /** Degrees clockwise from magnetic north, however the phone is tilted. An error means no sensor. */
  watchHeading(observer: Observer<number>): Stop;
}

export interface TimesDevice {
  cities: CityList;
  compass: Compass;
}
