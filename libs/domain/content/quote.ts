import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { daysBetween, type LocalDate } from '../localDate';
import { traditionSchema } from '../member';

const FIRST_DAY = '2024-01-01';

export const quoteSchema = v.object({
  tradition: traditionSchema,
  source: v.string(),
  text: v.string(),
  premium: v.boolean(),
  dayIndex: v.number(),
  /** The rotation's edition, so that reading any one quote tells a phone whether its others are stale. */
  edition: v.string(),
});

/** By `dayIndex`. Free quotes are numbered first, from 0, and premium ones after them. */
export const quotes = collection('quotes', quoteSchema);

export type Quote = RecordOf<typeof quotes>;
export type Passage = Omit<Quote, 'dayIndex' | 'edition'>;

export const rotationSchema = v.object({
  free: v.number(),
  premium: v.number(),
  /** Changes whenever any quote does. */
  edition: v.string(),
});

export type Rotation = v.InferOutput<typeof rotationSchema>;
export type QuoteCounts = Omit<Rotation, 'edition'>;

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
