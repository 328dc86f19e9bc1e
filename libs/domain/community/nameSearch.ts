import * as v from 'valibot';
import { collection } from '../collection';
import { foldedWords, foldText } from '../text';

/** By uid: a name and what it is found by. Only the server reads or writes it. */
export const profiles = collection(
  'profiles',
  v.object({
    id: v.string(),
    displayName: v.string(),
    searchKeys: v.optional(v.array(v.string())),
    nameLength: v.optional(v.number()),
    /** The last Activity document that this choice of name has reached. */
    renamed: v.optional(v.object({ choice: v.string(), upTo: v.string() })),
  }),
);

const KEY_LENGTH = 24;
const SEARCHED_WORDS = 10;
// Chinese and Japanese names have no spaces, and an Arabic one is typed with or without its article.
const WORD_WITHIN_WORD = /[\u4e00-\u9fff]|^ال|[^\u4e00-\u9fff]+/g;

/** A name of emoji alone is one word. */
function wordsOf(name: string) {
  const words = foldedWords(name).flatMap(word => word.match(WORD_WITHIN_WORD) ?? []);
  return words.length > 0 ? words : [foldText(name).replace(/\s/g, '')];
}

const lettersOf = (words: string[]) => Array.from(words.join('')).slice(0, KEY_LENGTH);

/** What someone typed, in the form in which names are searched. */
export const searchKeyOf = (typed: string) => lettersOf(wordsOf(typed)).join('');

/** A name is found from any of its words onwards, with or without its first word in front. */
export function searchProfileOf(displayName: string) {
  const words = wordsOf(displayName);
  const phrases = words
    .slice(0, SEARCHED_WORDS)
    .flatMap((_word, index) => [
      words.slice(index),
      [...words.slice(0, 1), ...words.slice(index + 1)],
    ]);
  const keys = phrases
    .map(lettersOf)
    .flatMap(letters => letters.map((_letter, index) => letters.slice(0, index + 1).join('')));
  return { displayName, searchKeys: [...new Set(keys)], nameLength: displayName.length };
}

export const matchesName = (displayName: string, typed: string) =>
  searchProfileOf(displayName).searchKeys.includes(searchKeyOf(typed));
