import type { LocalDate } from '../localDate';
import { FREE_REFLECTIONS, newestFirst, type Reflection } from './reflection';

/** The first page stays on the phone, so a free member's whole journal reads offline. */
export const PAGE_SIZE = FREE_REFLECTIONS;

/** The journal from its newest reflection back, with no gaps. */
export interface Listing {
  reflections: Reflection[];
  /** Whether it runs to the oldest. */
  complete: boolean;
}

export const EMPTY_LISTING: Listing = { reflections: [], complete: false };

export function reaches({ reflections, complete }: Listing, reflection: Reflection) {
  const last = reflections.at(-1);
  return complete || (last !== undefined && newestFirst(reflection, last) <= 0);
}

export function holdsAllOf({ reflections, complete }: Listing, date: LocalDate) {
  const last = reflections.at(-1);
  return complete || (last !== undefined && last.localDate < date);
}

export function firstPageOf({ reflections, complete }: Listing): Listing {
  return {
    reflections: reflections.slice(0, PAGE_SIZE),
    complete: complete && reflections.length <= PAGE_SIZE,
  };
}

/** `total` saves asking for an empty page when the last one was exactly full. */
export function withPage(listing: Listing, page: Reflection[], total: number): Listing {
  const reflections = [...listing.reflections, ...page];
  return { reflections, complete: page.length < PAGE_SIZE || reflections.length === total };
}

/** Saves, or with null deletes. A reflection beyond the end stays out, as it would hide a gap. */
export function withReflection(listing: Listing, id: string, saved: Reflection | null): Listing {
  const others = listing.reflections.filter(reflection => reflection.id !== id);
  return {
    complete: listing.complete,
    reflections: saved && reaches(listing, saved) ? [...others, saved].sort(newestFirst) : others,
  };
}
