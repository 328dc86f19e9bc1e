import type * as Obscenity from 'obscenity';
import * as v from 'valibot';
import { foldText } from './text';

// The library's own list also refuses swearing and parts of words, and so scripture's "ass",
// the Spanish "negro" and the name Fagan. These match whole words, with or without a plural "s".
const SLURS = [
  'nigger, nigga, niggah, niggaz, sandnigger, jigaboo, darkie, porch monkey, jungle bunny',
  'raghead, towelhead, camel jockey, sand monkey, muzrat, mudslime, dothead, pajeet',
  'kikes, jewboy, christ killer, ching chong chang, chingchong, gooks, zipperhead',
  'wetback, beaners, spics, faggot, fags, tranny, trannies, shemale',
  'maricon, maricones, sudaca, negrata, negro de mierda, moro de mierda, judio de mierda',
  'viados, viadinho, seu viado, traveco, boiola, preto imundo, preta imunda',
  'منيوك, يا خول, يا لوطي, يا مخنث, يا زنجي, يا رافضي',
].flatMap(line => line.split(', '));

/** Each is also a name or an everyday word, so it counts only after an insult. */
const AMBIGUOUS =
  'kike yid heeb chink gook jap paki coon negro abo abeed spic beaner dyke fag retard';
const INSULTS = 'dirty filthy stupid dumb fucking fuckin';

/** Firewood, in the old translations of Mencius and Zhuangzi. */
const INNOCENT = [' waggon load of faggots ', ' firewood ten faggots '];

/** Folded words with a space around each, which finds their ends in any script. */
function spacedWords(text: string) {
  // "@", "$" and a "!" inside a word may stand for letters.
  return ` ${foldText(text).replace(/(?:[^\p{L}\p{M}\p{N}@$!]|!(?!\p{L}))+/gu, ' ')} `;
}

function createMatchers(patternOf: (words: string) => string) {
  // Required here, so that a launch does not build its tables.
  const library: typeof Obscenity = require('obscenity');
  const insults = INSULTS.split(' ').flatMap(insult =>
    AMBIGUOUS.split(' ').map(word => `${insult} ${word}`),
  );
  const blacklistedTerms = [...SLURS, ...insults].map((words, id) => ({
    id,
    pattern: library.parseRawPattern(patternOf(words)),
  }));
  const terms = { blacklistedTerms, whitelistedTerms: INNOCENT };
  const blacklistMatcherTransformers = [
    library.resolveConfusablesTransformer(),
    library.resolveLeetSpeakTransformer(),
    library.toAsciiLowerCaseTransformer(),
    library.collapseDuplicatesTransformer({
      defaultThreshold: 1,
      customThresholds: new Map([...'egnop'].map(letter => [letter, 2])),
    }),
  ];
  // Undoing disguises also turns Arabic letters into Latin ones, so text is matched as written too.
  return [
    new library.RegExpMatcher(terms),
    new library.RegExpMatcher({ ...terms, blacklistMatcherTransformers }),
  ];
}

function finderOf(patternOf: (words: string) => string) {
  let matchers: Obscenity.RegExpMatcher[] | undefined;
  return (text: string) =>
    (matchers ??= createMatchers(patternOf)).some(matcher => matcher.hasMatch(text));
}

const hasAsWord = finderOf(words => ` ${words}[s] `);
const hasInside = finderOf(words => words.replace(/ /g, ''));

/** Three or more letters that each stand alone. */
const SPELT_OUT = /(?: \S(?= )){3,}/gu;

const closedUp = (letters: string) => ` ${letters.replace(/ /g, '')}`;

/** For names and for words that others will read. Private words must never meet it. */
export function hasSlur(text: string) {
  const words = spacedWords(text);
  const spelt = words.match(SPELT_OUT)?.map(closedUp).join('');
  // Spelt-out letters do not show where one word ends and the next begins.
  return hasAsWord(words.replace(SPELT_OUT, closedUp)) || (!!spelt && hasInside(spelt));
}

/** For a member's or a group's name, which others always see. */
export const withoutSlurs = v.check((name: string) => !hasSlur(name), 'errors.slurInName');
