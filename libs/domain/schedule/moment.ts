import { MINUTE_MS, type LocalDate } from '../localDate';
import type { Tradition } from '../member';
import { PRAYERS, type Calculation } from '../times/calculation';
import type { HijriShift } from '../times/hijri';
import type { Whereabouts } from '../times/sun';

/** What each tradition's day can hold. Alerts are stored by these ids, so they never change. */
export const MOMENTS = {
  christianity: ['lauds', 'sext', 'vespers', 'compline'],
  judaism: ['shacharit', 'mincha', 'maariv', 'candles', 'havdalah'],
  islam: PRAYERS,
  hinduism: ['brahmaMuhurta', 'pratahSandhya', 'madhyahnaSandhya', 'sayamSandhya'],
  buddhism: ['morningChanting', 'eveningChanting'],
  sikhism: ['amritVela', 'rehras', 'sohila'],
  shinto: ['chohai', 'yuhai'],
  taoism: ['zaoke', 'wanke'],
  chinese: ['morningIncense', 'eveningIncense'],
  seekers: ['sunrisePause', 'middayPause', 'sunsetPause'],
} as const satisfies Record<Tradition, readonly string[]>;

export type MomentId = (typeof MOMENTS)[Tradition][number];

export interface Moment {
  id: MomentId;
  /** What it is called that day, as a key of the catalogue's `traditions.moments`. */
  name: MomentId | 'jumuah' | 'lateCandles' | 'festivalEnds';
  /** On a whole minute. */
  at: number;
  /** The end of its window, where it has one. */
  until?: number;
  /** In Ramadan, suhoor ends at Fajr and iftar is at Maghrib. */
  meal?: 'suhoor' | 'iftar';
  /** The day whose timetable lists it. It can fall on either side of that day's midnights. */
  date: LocalDate;
  estimated: boolean;
}

/** Everything about a member that their times depend on. */
export interface Circumstances {
  place: Whereabouts;
  calculation: Calculation;
  hijriShift: HijriShift;
  inIsrael: boolean;
}

/** One tradition's day: the moments of a date in the place's own calendar, in order. */
export type Schedule = (date: LocalDate, circumstances: Circumstances) => Moment[];

export const minuteBefore = (instant: number) => Math.floor(instant / MINUTE_MS) * MINUTE_MS;
export const minuteAfter = (instant: number) => Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
