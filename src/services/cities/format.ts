import { foldText } from '../../../libs/domain/text';

/**
 * Lines sorted by `searchKey`, so that a search needs no index built first. ASCII lines come in a
 * string of their own, which Hermes stores at one byte a letter instead of two.
 */
export type SortedLines = [ascii: string, other: string];

/** The generated file. A city's id is its place among the lines of `names`. */
export interface PackedCities {
  credit: string;
  names: SortedLines;
  /** These four hold one packed number a city. Coordinates are hundredths of a degree from the south and west. */
  lats: string;
  lons: string;
  thousands: string;
  areaIds: string;
  otherNames: SortedLines;
  /** One packed city id for each line of `otherNames`. */
  otherNameIds: string;
  /** Lines of `country|zone index|region|abbreviation`. */
  areas: string;
  zones: string[];
  /** By ISO code: the English name, then what else people call it. */
  countries: Record<string, string[]>;
}

const RADIX = 36;
const DIGITS = 3;

export function packNumbers(numbers: number[]) {
  if (numbers.some(number => !(number >= 0 && number < RADIX ** DIGITS))) {
    throw new RangeError(`A number does not fit ${DIGITS} digits`);
  }
  return numbers.map(number => Math.round(number).toString(RADIX).padStart(DIGITS, '0')).join('');
}

export const numberAt = (packed: string, index: number) =>
  parseInt(packed.slice(index * DIGITS, (index + 1) * DIGITS), RADIX);

const SHORT_FORMS: Record<string, string> = { st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' };
// Only before another word: "st" alone is as likely the start of Stockholm.
const SHORT_FORM = /\b(ste?|ft|mt)(?=[\s.-])/g;

// Arabic, Persian and Urdu keyboards each have their own form of these letters.
const SAME_LETTERS: Record<string, string> = { ة: 'ه', ہ: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ə: 'a' };
const VARIANT_LETTER = new RegExp(`[${Object.keys(SAME_LETTERS).join('')}]`, 'g');

// Unicode counts the apostrophes of ʻEwa and Sanʿa, and the Arabic stretching stroke, as letters.
const NOT_SPELLING = /[^\p{L}\p{M}\p{N}]|[\u02b9-\u02bf\u0640]/gu;

/** A name without its case, accents, spaces and punctuation. */
export function searchKey(name: string) {
  return foldText(name)
    .replace(SHORT_FORM, word => SHORT_FORMS[word] ?? word)
    .replace(VARIANT_LETTER, letter => SAME_LETTERS[letter] ?? letter)
    .replace(NOT_SPELLING, '');
}
