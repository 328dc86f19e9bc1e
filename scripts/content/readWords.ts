import { readLines, refuse, unlessFaulty } from './files';
import { sectionsOf, textOf, unsupportedIn, type Words } from './markdown';

const BREAK = '\n>\n';

const isOriginal = (part: string) => /^> ?>/.test(part);
const isTransliteration = (part: string) => /^> ?\*[^*]/.test(part);
const isMeaning = (part: string) => /^> ?[^>* ]/.test(part);

/** A translation gets the checked original, so that nobody retypes it. */
function underOriginal(translated: string, english: string) {
  const own = translated.split(BREAK).filter(Boolean);
  // Words given with no meaning are in the reader's own language, and need no transliteration.
  const needsSounds = own.some(isMeaning) && !own.some(isTransliteration);
  const inherited = english.split(BREAK).filter(part => isOriginal(part) || (needsSounds && isTransliteration(part)));
  return [...inherited, ...own].join(BREAK);
}

/** Adds one file's recited words to `words`. A translation also needs the `english` ones. */
export function readWords(file: string, words: Words, english?: Words) {
  const sections = sectionsOf(readLines(file), /^##? /);
  if (sections.length === 0) {
    refuse(`${file}: there are no words here. Start each text with ## and its name.`);
  }
  const faults: string[] = [];
  let credit = '';
  for (const { heading, title, lines } of sections) {
    if (!heading.text.startsWith('##')) {
      credit = title;
      continue;
    }
    const report = (fault: string) => faults.push(`${heading.at}: ${fault}`);
    const name = title.toLowerCase();
    const source = english?.get(name);
    const markdown = source ? underOriginal(textOf(lines), source.markdown) : textOf(lines);
    if (words.has(name)) {
      report(`other words are already named "${name}".`);
    } else if (english && !source) {
      report(`no English words are named "${name}".`);
    } else if (source && lines.some(line => isOriginal(line.text))) {
      report('leave the original out. It is taken from the English file.');
    } else if (markdown.split('\n').some(line => !line.startsWith('>'))) {
      report('every line of these words must start with >.');
    }
    faults.push(...lines.flatMap(unsupportedIn));
    // An edition of an English prayer does not vouch for its translation.
    const inheritedCredit = source && (isMeaning(source.markdown) ? '' : source.credit);
    words.set(name, { markdown, credit: inheritedCredit || credit });
  }
  return unlessFaulty(faults, words);
}

/** The English words, with each edition credited as `file` translates it under its English `# heading`. */
export function withCreditsFrom(file: string, english: Words): Words {
  const sections = sectionsOf(readLines(file), /^# /);
  const credits = new Set([...english.values()].map(({ credit }) => credit));
  const faults = sections
    .filter(({ title }) => !credits.has(title))
    .map(({ heading }) => `${heading.at}: no English words have this credit.`);
  const translated = new Map(sections.map(({ title, lines }) => [title, textOf(lines)]));
  const words = [...english].map(([name, { markdown, credit }]) => [name, { markdown, credit: translated.get(credit) || credit }] as const);
  return unlessFaulty(faults, new Map(words));
}
