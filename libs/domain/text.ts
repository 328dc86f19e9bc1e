import * as v from 'valibot';

/** Counts code points, which every engine does alike; Hermes cannot count graphemes. */
export function characterCount(text: string) {
  return Array.from(text).length;
}

const SURROGATE_PAIR_OR_HALF = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Replaces half an emoji, which Firestore rejects, with U+FFFD. Hermes may lack the built-in. */
export function toWellFormed(text: string) {
  return text.replace(SURROGATE_PAIR_OR_HALF, match => (match.length === 2 ? match : '\ufffd'));
}

// Letters that Unicode does not decompose into a base and a mark.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents and Hebrew and Arabic vowel points. Indic vowel signs are letters, and stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0670/g;

// An iPhone's keyboard curls the one that Android's leaves straight.
const APOSTROPHES = /[‘’ʼʻ]/g;

/** The form in which text is compared when case and accents should not matter. */
export function foldText(text: string) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(APOSTROPHES, "'")
    .replace(UNDECOMPOSED, letter => PLAIN_LETTERS[letter] ?? letter);
}

// Control characters, zero-width spaces and direction overrides, which let a name hide or reorder its neighbours.
const SPACES_AND_CONTROLS = /[\s\p{Cc}\u200b\u202a-\u202e\u2066-\u2069]+/gu;

/** A name as someone typed or pasted it, tidied to one line of `min` to `max` characters. */
export function nameSchema(min: number, max: number, message: string) {
  return v.pipe(
    v.string(),
    v.transform(toWellFormed),
    v.transform(text => text.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim()),
    v.check(text => characterCount(text) >= min && characterCount(text) <= max, message),
  );
}

/** An id from a client. It can never name another Firestore path. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w~-]{0,199}$/));
