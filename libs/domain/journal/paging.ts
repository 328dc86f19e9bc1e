import type { LocalDate } from '../localDate';
import { FREE_REFLECTIONS, newestFirst, type Reflection } from './reflection';

/** The first page stays on the phone, so a free member's whole journal reads offline. */
export const PAGE_SIZE = FREE_REFLECTIONS;

/** The journal from its newest reflection back, with no gaps. */
export interface LoadedReflections {
  reflections: Reflection[];
  /** Whether it runs to the oldest. */
  complete: boolean;
}

export const NOTHING_LOADED: LoadedReflections = { reflections: [], complete: false };

export function reaches({ reflections, complete }: LoadedReflections, reflection: Reflection) {
  const last = reflections.at(-1);
  return complete || (last !== undefined && newestFirst(reflection, last) <= 0);
}

export function coversDate({ reflections, complete }: LoadedReflections, date: LocalDate) {
  const last = reflections.at(-1);
  return complete || (last !== undefined && last.localDate < date);
}

export function firstPageOf({ reflections, complete }: LoadedReflections): LoadedReflections {
  return {
    reflections: reflections.slice(0, PAGE_SIZE),
    complete: complete && reflections.length <= PAGE_SIZE,
  };
}

/** A page that is shorter than was `asked` for is the last. */
export function withPage(
  loaded: LoadedReflections,
  page: Reflection[],
  asked: number,
): LoadedReflections {
  return { reflections: [...loaded.reflections, ...page], complete: page.length < asked };
}

/** Saves, or with null deletes. A reflection beyond the end stays out, as it would hide a gap. */
export function withReflection(
  loaded: LoadedReflections,
  id: string,
  saved: Reflection | null,
): LoadedReflections {
  const reflections = loaded.reflections.filter(reflection => reflection.id !== id);
  if (saved && reaches(loaded, saved)) {
    const place = reflections.findIndex(other => newestFirst(saved, other) < 0);
    reflections.splice(place < 0 ? reflections.length : place, 0, saved);
  }
  return { complete: loaded.complete, reflections };
}
