import { searchKey } from '../../src/services/cities/format';
import type { Town } from './geoNames';

/** The populations above which a town keeps names that are not in its country's script, as low as the size limit allows. */
const POPULATION = { regionalCapital: 30_000, town: 70_000, forForeignScripts: 400_000 };

const LATIN = /^[a-z]+$/;
const WIDESPREAD_SCRIPT = /^[\p{scx=Arab}\p{scx=Cyrl}\p{scx=Hani}]+$/u;
const LEADING_ARTICLE = /^(the|a[dlnrstz]|ash|el|l[ae]s?|los)[ -]/i;
/** Pilgrims go to Walsingham and Montserrat, not to Little Walsingham or Monistrol de Montserrat. */
const BEFORE_SHRINE = /^(Little|\S+ de) /;
const LONGEST_KEY = 20;

/** CLDR gives a country one script code. These stand for other Unicode scripts, or for several. */
const SCRIPTS_BEHIND: Record<string, string[]> = {
  Deva: ['Deva', 'Beng', 'Gujr', 'Guru', 'Knda', 'Mlym', 'Taml', 'Telu'],
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira'],
  Kore: ['Hang'],
};

export const localeOf = (country: string) => new Intl.Locale(`und-${country}`).maximize();

export const initialsOf = (name: string) => name.match(/\b[A-Z]/g)?.join('') ?? '';

function ownScriptOf(country: string) {
  const { script = 'Latn' } = localeOf(country);
  const letters = (SCRIPTS_BEHIND[script] ?? [script]).map(name => `\\p{scx=${name}}`).join('');
  return new RegExp(`^[${letters}]+$`, 'u');
}

const ownScripts: Record<string, RegExp> = {};

const isInOwnScript = (key: string, country: string) =>
  (ownScripts[country] ??= ownScriptOf(country)).test(key);

function isWorthKeeping(alternate: string, town: Town) {
  const { name, country, population, isCapital, isRegionalCapital } = town;
  const smallest = isRegionalCapital ? POPULATION.regionalCapital : POPULATION.town;
  const key = searchKey(alternate);
  const isMajor = isCapital || population >= POPULATION.forForeignScripts;
  if (key.length > LONGEST_KEY) {
    return false;
  }
  if (!LATIN.test(key)) {
    return isInOwnScript(key, country) || (isMajor && WIDESPREAD_SCRIPT.test(key));
  }
  if (!isMajor && population < smallest) {
    // A fuller form of its name, such as Anandpur Sahib.
    return !town.isSmall && alternate.startsWith(`${name} `) && /^\S+ [A-Z][a-z]+$/.test(alternate);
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
    ...town.spellings,
    town.name.replace(/đ/gi, town.country === 'VN' ? 'd' : 'dj'),
    town.asciiName.replace(LEADING_ARTICLE, ''),
    town.name.replace(/^(Sankt|Sint)\b/, 'Saint'),
    town.isPilgrimage ? town.name.replace(BEFORE_SHRINE, '') : '',
    ...town.alternates.filter(alternate => isWorthKeeping(alternate, town)),
  ];
  const ownKey = searchKey(town.name);
  return [...new Set(spellings.map(searchKey))].filter(key => key && key !== ownKey);
}
