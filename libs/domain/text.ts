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
  ə: 'a',
  // Arabic, Persian and Urdu keyboards each have their own form of these.
  ٱ: 'ا',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel and chanting marks, and the Arabic
// stretching stroke. Indic vowel signs are letters, and stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|(?=\p{M})[\u0590-\u06ff\u0870-\u08ff]|[\u0640\u06e5\u06e6]/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

// An iPhone's keyboard curls the one that Android's leaves straight.
const APOSTROPHES = /[‘’ʼʻʾʿ]/g;
const DASHES = /[\u05be\u2010-\u2015\u2212]/g;

const NATIVE_DIGITS = /(?=\p{Nd})[\u0660-\u1819]/gu;

/** Each script's zero is at a multiple of 16, or 6 past one from Devanagari to Sinhala. */
function toAsciiDigit(digit: string) {
  const zero = digit >= '\u0966' && digit <= '\u0def' ? 6 : 0;
  return String((digit.charCodeAt(0) % 16) - zero);
}

/** The form in which text is compared, so that case, accents and the keyboard used do not matter. */
export function foldText(text: string) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE, '')
    .replace(APOSTROPHES, "'")
    .replace(DASHES, '-')
    .replace(NATIVE_DIGITS, toAsciiDigit)
    .replace(UNDECOMPOSED, letter => PLAIN_LETTERS[letter] ?? letter);
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** A text's folded words, without punctuation and emoji. An apostrophe does not split a word. */
export function foldedWords(text: string): string[] {
  return foldText(text).replace(/'/g, '').match(WORD) ?? [];
}

// Pointed Hebrew, Tibetan and Burmese put up to four marks on a letter.
const STACKED_MARKS = /((?:[\p{Mn}\p{Me}]\p{Cf}*){4})[\p{Mn}\p{Me}\p{Cf}]+/gu;

/** Cuts a tower of accents, which would be drawn over the lines around it. */
export function clipStackedMarks(text: string) {
  return text.replace(STACKED_MARKS, '$1');
}

// A flag, or a character with its marks, skin tone, tags and joined emoji.
const GRAPHEME =
  /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*/u;

/** What a reader sees as the first character. Hermes has no `Intl.Segmenter`. */
export function firstGrapheme(text: string) {
  return text.match(GRAPHEME)?.[0] ?? '';
}

// Control characters, blank letters, zero-width spaces and direction overrides, which let a name hide or reorder its neighbours.
const SPACES_AND_CONTROLS =
  /[\s\p{Cc}\u115f\u1160\u2800\u3164\uffa0\u200b\u202a-\u202e\u2066-\u2069]+/gu;

/** A name on one line, with nothing that hides it or disturbs the text around it. */
export function tidyName(text: string) {
  const line = toWellFormed(text).normalize('NFC').replace(SPACES_AND_CONTROLS, ' ');
  return clipStackedMarks(line).trim();
}

const visibleLength = (name: string) =>
  characterCount(name.replace(INVISIBLE, '').replace(/^[\p{M}\s]+|\s+$/gu, ''));

/** A name as someone typed or pasted it, tidied to one line of `min` to `max` characters. */
export function nameSchema(min: number, max: number, message: string) {
  return v.pipe(
    v.string(),
    v.transform(tidyName),
    v.check(text => visibleLength(text) >= min && characterCount(text) <= max, message),
  );
}

/** An id from a client. It can never name another Firestore path. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w~-]{0,199}$/));
