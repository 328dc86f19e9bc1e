import {
  NO_OFFSETS,
  type AsrSchool,
  type HighLatitudeRule,
  type Method,
  type Offsets,
  type Prayer,
} from './calculation';

/** The `prayerSettings/uid` document. The phone's own position is no part of it. */
export interface PrayerSettings {
  /** Null follows the custom of the place's country, as it does for `asr`. */
  method: Method | null;
  asr: AsrSchool | null;
  highLatitudeRule: HighLatitudeRule;
  offsets: Offsets;
  /** Whether to use the phone's position where it is allowed. */
  followsPhone: boolean;
  /** A city chosen by name. The next four fields describe it. */
  manualCity: string | null;
  lat: number | null;
  lon: number | null;
  country: string | null;
  timeZone: string | null;
  showOnToday: boolean;
  /** The daily reminder's time, `HH:mm`. */
  remindAt: string | null;
  alerts: Prayer[];
}

export const NO_CITY = { manualCity: null, lat: null, lon: null, country: null, timeZone: null };

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  ...NO_CITY,
  method: null,
  asr: null,
  highLatitudeRule: 'TwilightAngle',
  offsets: NO_OFFSETS,
  followsPhone: true,
  showOnToday: true,
  remindAt: null,
  alerts: [],
};
