import { foldText } from '../text';

/** Nothing here passes for anything else: no 0, O, 1, I or L, and no B, G, S, U or Z beside 8, 6, 5, V and 2. */
const ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
const CODE_LENGTH = 8;

const CODE_AMONG_WORDS = new RegExp(`\\b[${ALPHABET}]{4}-?[${ALPHABET}]{4}\\b`, 'g');
const CODE_IN_LINK = new RegExp(`/JOIN/([${ALPHABET}]{4}-?[${ALPHABET}]{4})\\b`, 'g');
const DASHES = /[\u2010-\u2015\u2212]/g;

// Every code has a digit, which tells it from a word such as ACCEPTED in a pasted message.
const hasDigit = (text: string) => /\d/.test(text);

/** `randomBelow(n)` gives a whole number from 0 to n - 1. */
export function drawInviteCode(randomBelow: (limit: number) => number): string {
  const code = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomBelow(ALPHABET.length)],
  ).join('');
  return hasDigit(code) ? code : drawInviteCode(randomBelow);
}

export function formatInviteCode(code: string) {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** The code in what someone typed or pasted, which may be a link or a whole invitation. */
export function findInviteCode(input: string) {
  const text = foldText(input).toUpperCase().replace(DASHES, '-');
  // An invitation names the group before its code, and a name or an address can look like one.
  const candidate =
    [...text.matchAll(CODE_IN_LINK)].at(-1)?.[1] ??
    text.match(CODE_AMONG_WORDS)?.filter(hasDigit).at(-1) ??
    text;
  const code = candidate.replace(/[^A-Z0-9]/g, '');
  return code.length === CODE_LENGTH ? code : null;
}
