import { daysBetween, type LocalDate } from '../localDate';
import type { Tradition } from '../member';

const FIRST_DAY = '2024-01-01';

export interface Passage {
  tradition: Tradition;
  source: string;
  text: string;
  premium: boolean;
}

/** The `quotes/dayIndex` document. Free quotes are numbered first, from 0, and premium ones after them. */
export interface Quote extends Passage {
  dayIndex: number;
  /** The rotation's edition, so that reading any one quote tells a phone whether its others are stale. */
  edition: string;
}

export interface QuoteCounts {
  free: number;
  premium: number;
}

export interface Rotation extends QuoteCounts {
  /** Changes whenever any quote does. */
  edition: string;
}

/** How far into a cycle of `length` days a date falls. */
export function turnOn(date: LocalDate, length: number) {
  return ((daysBetween(FIRST_DAY, date) % length) + length) % length;
}

/** The free quotes in order, with the premium ones slipped in between them at even intervals. */
export function dayIndexAt(turn: number, { free, premium }: QuoteCounts) {
  const premiumBefore = (position: number) => Math.floor((position * premium) / (free + premium));
  const passed = premiumBefore(turn);
  return premiumBefore(turn + 1) > passed ? free + passed : turn - passed;
}

export function dayIndexOn(date: LocalDate, counts: QuoteCounts, isPremium: boolean) {
  const drawn = { free: counts.free, premium: isPremium ? counts.premium : 0 };
  return dayIndexAt(turnOn(date, drawn.free + drawn.premium), drawn);
}
