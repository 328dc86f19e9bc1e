import type { LocalDate } from '../localDate';
import { foldText } from '../text';
import type { Reflection } from './reflection';

/** How far into a text a match may lie and still be seen on its card. */
const VISIBLE_LEAD = 80;
const CONTEXT = 30;
/** Fewer letters than this would take "ma" for March and May. */
const MONTH_PREFIX = 3;
const TERM_SEPARATORS = /[,.;"“”]*(?:^|\s+|$)["“]*/;

/** A reflection or a draft. */
type Entry = Pick<Reflection, 'text' | 'localDate'>;

const foldedTexts = new WeakMap<Entry, string>();

function foldedTextOf(entry: Entry) {
  const folded = foldedTexts.get(entry) ?? foldText(entry.text);
  foldedTexts.set(entry, folded);
  return folded;
}

export const searchTerms = (query: string) =>
  foldText(query).split(TERM_SEPARATORS).filter(Boolean);

/** Every term must be in the text, or name the entry's day, month or year. `monthNames` start at January. */
export function matching<Found extends Entry>(
  entries: Found[],
  terms: string[],
  monthNames: string[],
) {
  return terms.reduce((found, term) => {
    const number = /^\d+$/.test(term) ? Number(term) : null;
    const namesMonth = monthNames.map(
      name => term.length >= MONTH_PREFIX && foldText(name).startsWith(term),
    );
    const namesDate = (date: LocalDate) =>
      number === null
        ? namesMonth[Number(date.slice(5, 7)) - 1]
        : number === Number(date.slice(0, 4)) || number === Number(date.slice(8));
    return found.filter(entry => foldedTextOf(entry).includes(term) || namesDate(entry.localDate));
  }, entries);
}

/** The text from a little before the first term, when that lies too deep to be seen. */
export function excerptOf(reflection: Entry, terms: string[]) {
  const term = terms.find(word => foldedTextOf(reflection).includes(word));
  const foldedIndex = term ? foldedTextOf(reflection).indexOf(term) : 0;
  if (foldedIndex < VISIBLE_LEAD) {
    return reflection.text;
  }
  // Folding changes a text's length, so the place is found again in the original.
  const characters = Array.from(reflection.text);
  let passed = 0;
  const start = characters.findIndex(
    character => (passed += foldText(character).length) > foldedIndex - CONTEXT,
  );
  const rest = characters.slice(start).join('');
  return `…${rest.replace(/^\S{0,15}\s+/u, '')}`;
}
