import {
  NO_OFFSETS,
  PRAYERS,
  type AsrSchool,
  type HighLatitudeRule,
  type Method,
  type Offsets,
  type Prayer,
} from './calculation';

/** The phone's own position is no part of these. */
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

/**
 * The `prayerSettings/uid` document, or a change to it. Each prayer has a field of its own,
 * so that a phone with an old copy changes only what the member touched.
 */
export interface ChosenSettings extends Partial<Omit<PrayerSettings, 'offsets' | 'alerts'>> {
  offsets?: Partial<Offsets>;
  alerts?: Partial<Record<Prayer, boolean>>;
}

export const NO_CITY = { manualCity: null, lat: null, lon: null, country: null, timeZone: null };

const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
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

export function withChanges(chosen: ChosenSettings, changes: ChosenSettings): ChosenSettings {
  return {
    ...chosen,
    ...changes,
    offsets: { ...chosen.offsets, ...changes.offsets },
    alerts: { ...chosen.alerts, ...changes.alerts },
  };
}

export function settingsFrom({ offsets, alerts, ...chosen }: ChosenSettings): PrayerSettings {
  return {
    ...DEFAULT_PRAYER_SETTINGS,
    ...chosen,
    offsets: { ...NO_OFFSETS, ...offsets },
    alerts: PRAYERS.filter(prayer => alerts?.[prayer]),
  };
}
