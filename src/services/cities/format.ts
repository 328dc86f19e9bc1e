import { foldText } from '../../../libs/domain/text';

/**
 * Lines sorted by `searchKey`, so that a search needs no index built first. ASCII lines come in a
 * string of their own, which Hermes stores at one byte a letter instead of two.
 */
export interface Run {
  lines: string;
  /** How many lines the runs before it hold. */
  start: number;
  /** Small towns have runs of their own, which a query of a letter or two can pass over. */
  isSmall: boolean;
}

/** Whole numbers side by side in one string, so that any of them can be read without parsing the rest. */
interface Numbers {
  width: number;
  digits: string;
}

/** The generated file. A city's id is its place among the lines of `names`. */
export interface PackedCities {
  credit: string;
  size: number;
  /** Small towns have the ids from here on. */
  firstSmallTown: number;
  names: Run[];
  /** Hundredths of a degree from the south pole, and from 180° west. */
  lats: Numbers;
  lons: Numbers;
  /** Square roots, which need fewer digits. */
  populationRoots: Numbers;
  areaIds: Numbers;
  otherNames: Run[];
  /** The city of each line of `otherNames`. */
  otherNameIds: Numbers;
  /** Lines of `country|zone index|region;abbreviation|county;other names`. */
  areas: string;
  /** The key of every region and country, each after a line break. */
  areaKeys: string;
  zones: string[];
  /** The millions of people in each zone's places. */
  zoneMillions: number[];
  /** The older names that phones give some zones, such as Asia/Calcutta. */
  zoneAliases: Record<string, string>;
  /** By ISO code: the English name, then what else people call it. */
  countries: Record<string, string[]>;
}

const RADIX = 88;
const ZERO = '#'.charCodeAt(0);

export function packNumbers(numbers: number[]): Numbers {
  const whole = numbers.map(Math.round);
  const largest = whole.reduce((a, b) => Math.max(a, b));
  const width = Math.floor(Math.log(largest) / Math.log(RADIX)) + 1;
  const places = Array.from({ length: width }, (_, index) => RADIX ** (width - 1 - index));
  const spell = (number: number) =>
    String.fromCharCode(...places.map(place => ZERO + (Math.floor(number / place) % RADIX)));
  return { width, digits: whole.map(spell).join('') };
}

export function numberAt({ width, digits }: Numbers, index: number) {
  let number = 0;
  for (let at = index * width; at < (index + 1) * width; at++) {
    number = number * RADIX + digits.charCodeAt(at) - ZERO;
  }
  return number;
}

const SHORT_FORMS: Record<string, string> = { st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' };
// Only before another word: "st" alone is as likely the start of Stockholm.
const SHORT_FORM = /\b(ste?|ft|mt)(?=[\s.-])/g;

// Unicode counts the apostrophes of ʻEwa and Sanʿa as letters.
const NOT_SPELLING = /[^\p{L}\p{M}\p{N}]|[\u02b9-\u02bf]/gu;

// People type a name with or without it, and GeoNames often has only one of the two.
const ARABIC_ARTICLE = /^(ال)+/;

const ONE_PLAIN_WORD = /^[a-z]*$/i;

/** A name without its case, accents, spaces and punctuation. */
export function searchKey(name: string) {
  // Most names are, and a keystroke makes hundreds of keys.
  if (ONE_PLAIN_WORD.test(name)) {
    return name.toLowerCase();
  }
  const key = foldText(name)
    .replace(SHORT_FORM, word => SHORT_FORMS[word] ?? word)
    .replace(NOT_SPELLING, '');
  // The article alone keeps its first letter, or suggestions would vanish as it is typed.
  return key.replace(ARABIC_ARTICLE, '') || key.charAt(0);
}
