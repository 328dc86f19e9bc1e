import * as v from 'valibot';
import { chosenAtSchema } from '../choices';
import { collection } from '../collection';
import { reminderSettingsSchema } from '../reminders/settings';
import { restChangeSchema } from '../rest/changes';
import { traditionSchema } from '../member';
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULES,
  METHODS,
  NO_OFFSETS,
  PRAYERS,
  type Offsets,
} from './calculation';
import { HIJRI_SHIFTS } from './hijri';

/** The phone's own position is no part of these. */
const settingsSchema = v.object({
  /** Null takes the custom of the place's country, as it does for `asr`. */
  method: v.nullable(v.picklist(METHODS)),
  asr: v.nullable(v.picklist(ASR_SCHOOLS)),
  highLatitudeRule: v.picklist(HIGH_LATITUDE_RULES),
  /** Whether to use the phone's position where it is allowed. */
  followsPhone: v.boolean(),
  /** A city chosen by name. The next four fields describe it. */
  manualCity: v.nullable(v.string()),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  country: v.nullable(v.string()),
  timeZone: v.nullable(v.string()),
  showOnToday: v.boolean(),
  /** Whose day to follow. Null follows the member's tradition. */
  schedule: v.fallback(v.nullable(traditionSchema), null),
  /** Null takes what is usual in the place's country, as it does for a branch. */
  hijriShift: v.nullable(v.picklist(HIJRI_SHIFTS)),
  /** By tradition. */
  branches: v.record(v.string(), v.nullable(v.string())),
  showHolyDays: v.boolean(),
  ...reminderSettingsSchema.entries,
  // Each prayer has a field of its own, so that a phone with an old copy changes only what the member touched.
  offsets: v.record(v.picklist(PRAYERS), v.number()),
  /** A copy of each offset, which the first release did not write. See `offsetsInUse`. */
  confirmedOffsets: v.record(v.picklist(PRAYERS), v.fallback(v.number(), 0)),
});

export const chosenSettingsSchema = v.partial(settingsSchema);

/** By uid. It holds only what the member has set. */
export const prayerSettings = collection(
  'prayerSettings',
  v.object({
    ...chosenSettingsSchema.entries,
    userId: v.optional(v.string()),
    rest: v.optional(v.array(restChangeSchema)),
    chosenAt: chosenAtSchema,
  }),
);

export type ChosenSettings = v.InferOutput<typeof chosenSettingsSchema>;

export interface PrayerSettings extends Required<Omit<ChosenSettings, 'offsets' | 'alerts'>> {
  offsets: Offsets;
  /** The moments whose alerts are on, in any schedule. */
  alerts: string[];
}

export const NO_CITY = { manualCity: null, lat: null, lon: null, country: null, timeZone: null };

const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  ...NO_CITY,
  method: null,
  asr: null,
  highLatitudeRule: 'TwilightAngle',
  offsets: NO_OFFSETS,
  confirmedOffsets: {},
  followsPhone: true,
  showOnToday: true,
  schedule: null,
  hijriShift: null,
  branches: {},
  showHolyDays: true,
  remindAt: null,
  dailyTimes: [],
  alerts: [],
  silentOnSabbath: true,
  reminderDeclined: false,
};

export function settingsFrom({ offsets, alerts, ...chosen }: ChosenSettings): PrayerSettings {
  return {
    ...DEFAULT_PRAYER_SETTINGS,
    ...chosen,
    offsets: { ...NO_OFFSETS, ...offsets },
    alerts: Object.keys(alerts ?? {}).filter(id => alerts?.[id]),
  };
}
