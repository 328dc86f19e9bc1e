import * as v from 'valibot';
import { collection, type RecordOf } from '../collection';
import { daysBetween, type LocalDate } from '../localDate';
import { traditionSchema, type Tradition } from '../member';
import { foldText } from '../text';
import { ENGLISH } from './language';

const FIRST_DAY = '2024-01-01';

const wordingSchema = v.object({ source: v.string(), text: v.string() });

export const quoteSchema = v.object({
  /** Stays the same when the quote is reworded or moves in the round. */
  quoteId: v.optional(v.string(), ''),
  tradition: traditionSchema,
  ...wordingSchema.entries,
  /** By language. They come with the quote, so a change of language needs no read. */
  translations: v.optional(v.record(v.string(), wordingSchema), {}),
  premium: v.boolean(),
  dayIndex: v.number(),
  /** The rotation's edition, so that reading any one quote tells a phone whether its others are stale. */
  edition: v.string(),
});

/** The id of a quote that was given none: "Qur’an 2:186" is `quran-2-186`. */
export const idFromSource = (source: string) =>
  foldText(source).replace(/'/g, '').match(/[a-z0-9]+/g)?.join('-') ?? 'quote';

/** Version 1 stored no ids. Its quotes get the ones that loading the same file again would give them. */
export const withQuoteId = <Stored extends { quoteId: string; source: string }>(quote: Stored): Stored => ({
  ...quote,
  quoteId: quote.quoteId || idFromSource(quote.source),
});

/** By `dayIndex`. Free quotes are numbered first, from 0, and premium ones after them. */
export const quotes = collection('quotes', v.pipe(quoteSchema, v.transform(quote => withQuoteId(quote))));

export type Quote = RecordOf<typeof quotes>;
export type Passage = Omit<Quote, 'dayIndex' | 'edition'>;

export function wordingIn(language: string, { source, text, translations }: Passage) {
  const translated = translations[language];
  return translated ? { ...translated, language } : { source, text, language: ENGLISH };
}

export const rotationSchema = v.object({
  free: v.number(),
  premium: v.number(),
  /** Changes whenever any quote does. */
  edition: v.string(),
  /** Each quote's id, by `dayIndex`. */
  ids: v.optional(v.array(v.string()), []),
  /** The `dayIndex` of each quote, by tradition. */
  places: v.optional(v.record(v.string(), v.array(v.number())), {}),
});

export type Rotation = v.InferOutput<typeof rotationSchema>;
export type QuoteCounts = Pick<Rotation, 'free' | 'premium'>;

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

/** With a tradition that has quotes, the days go through those alone. */
export function dayIndexOn(date: LocalDate, rotation: Rotation, isPremium: boolean, tradition: Tradition | null) {
  const drawn = { free: rotation.free, premium: isPremium ? rotation.premium : 0 };
  const length = drawn.free + drawn.premium;
  const own = ((tradition && rotation.places[tradition]) ?? []).filter(place => place < length);
  return own[turnOn(date, own.length)] ?? dayIndexAt(turnOn(date, length), drawn);
}
