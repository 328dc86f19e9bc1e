import { searchKey } from '../../src/services/cities/format';
import type { Town } from './geoNames';

// These two are as low as the size limit allows.
const POPULATION_FOR_ANY_SPELLING = 400_000;
const POPULATION_FOR_OWN_SCRIPT = 100_000;

const LATIN = /^[a-z]+$/;
const WIDESPREAD_SCRIPT = /^[\p{scx=Arab}\p{scx=Cyrl}\p{scx=Hani}]+$/u;
const LEADING_ARTICLE = /^(the|a[dlnrstz]|ash|el|l[ae]s?|los)[ -]/i;
const LONGEST_KEY = 20;

/** CLDR has one code for each of these mixes of Unicode scripts. */
const MIXED_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira'],
  Kore: ['Hang'],
};

export const localeOf = (country: string) => new Intl.Locale(`und-${country}`).maximize();

export const initialsOf = (name: string) => name.match(/\b[A-Z]/g)?.join('') ?? '';

function isInOwnScript(key: string, country: string) {
  const { script = 'Latn' } = localeOf(country);
  const letters = (MIXED_SCRIPTS[script] ?? [script]).map(name => `\\p{scx=${name}}`).join('');
  return new RegExp(`^[${letters}]+$`, 'u').test(key);
}

function isWorthKeeping(alternate: string, { name, country, population, isCapital }: Town) {
  const key = searchKey(alternate);
  const isMajor = isCapital || population >= POPULATION_FOR_ANY_SPELLING;
  if (key.length > LONGEST_KEY || (!isMajor && population < POPULATION_FOR_OWN_SCRIPT)) {
    return false;
  }
  if (!LATIN.test(key)) {
    return isInOwnScript(key, country) || (isMajor && WIDESPREAD_SCRIPT.test(key));
  }
  // Capitals alone are an airport's code, unless they are initials such as NYC.
  if (alternate === alternate.toUpperCase()) {
    return alternate === initialsOf(name);
  }
  // GeoNames writes its machine transliterations in lower case.
  return alternate !== alternate.toLowerCase();
}

/** The keys, besides its own name's, that should find a town. */
export function otherKeysOf(town: Town) {
  const spellings = [
    town.asciiName,
    town.asciiName.replace(LEADING_ARTICLE, ''),
    town.name.replace(/^(Sankt|Sint)\b/, 'Saint'),
    ...town.alternates.filter(alternate => isWorthKeeping(alternate, town)),
  ];
  const ownKey = searchKey(town.name);
  return [...new Set(spellings.map(searchKey))].filter(key => key && key !== ownKey);
}
