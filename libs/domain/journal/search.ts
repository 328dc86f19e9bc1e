import { foldText } from '../text';
import type { Reflection } from './reflection';

/** How far into a text a match may lie and still be seen on its card. */
const VISIBLE_LEAD = 80;
const CONTEXT = 30;

const foldedTexts = new WeakMap<Reflection, string>();

function foldedTextOf(reflection: Reflection) {
  const folded = foldedTexts.get(reflection) ?? foldText(reflection.text);
  foldedTexts.set(reflection, folded);
  return folded;
}

export const searchTerms = (query: string) => foldText(query).split(/\s+/).filter(Boolean);

export function matches(reflection: Reflection, terms: string[]) {
  return terms.every(term => foldedTextOf(reflection).includes(term));
}

/** The text from a little before the first term, when that lies too deep to be seen. */
export function excerptOf(reflection: Reflection, [term]: string[]) {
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
