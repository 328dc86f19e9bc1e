export type Direction = 'ltr' | 'rtl';

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const RUNS = {
  rtl: new RegExp(`(?=${RIGHT_TO_LEFT.source})${LETTER.source}`, LETTER.flags),
  ltr: new RegExp(`(?!${RIGHT_TO_LEFT.source})${LETTER.source}`, LETTER.flags),
};
const OPPOSITE = { ltr: 'rtl', rtl: 'ltr' } as const;
const MARKS = { ltr: '\u200e', rtl: '\u200f' };
const CURRENCY_SIGN = /\p{Sc}/u;
const LINK = /^[a-z]+:\/\/[!-~]+$/;
const ISOLATE = '\u2068';
const END_ISOLATE = '\u2069';

/** Phones lay a paragraph out by its first letter. One with no letter gets `otherwise`. */
export function directionOf(text: string, otherwise: Direction): Direction {
  const [letter] = LETTER.exec(text) ?? [];
  if (!letter) {
    return otherwise;
  }
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Fences off a name, code or price that would reorder the words around it, or be reordered by them. */
export function isolated(text: string, around: Direction) {
  const clashes =
    RUNS[OPPOSITE[around]].test(text) || (around === 'rtl' && CURRENCY_SIGN.test(text));
  // A messaging app could take the closing mark for part of a link.
  return clashes && !LINK.test(text) ? ISOLATE + text + END_ISOLATE : text;
}

/** Keeps a sentence in its direction when it opens with a word, such as a name, in the other. */
export function anchored(sentence: string, direction: Direction) {
  const misleads =
    directionOf(sentence, direction) !== direction &&
    (sentence.includes(ISOLATE) || RUNS[direction].test(sentence));
  return misleads ? MARKS[direction] + sentence : sentence;
}
