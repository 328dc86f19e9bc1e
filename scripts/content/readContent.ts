import { existsSync, readdirSync } from 'node:fs';
import { extname, join, parse } from 'node:path';
import { ENGLISH } from '../../libs/domain/content/language';
import { readAll, refuse } from './files';
import type { Words } from './markdown';
import { readCourse } from './readCourse';
import { readGuide } from './readGuide';
import { readQuotes, readTranslatedQuotes } from './readQuotes';
import { readWords, withCreditsFrom } from './readWords';

const PARTS = ['quotes.csv', 'words', 'guides', 'courses', 'credits.md'];

export const isMarkdown = (file: string) => extname(file).toLowerCase() === '.md';
export const isLanguage = (name: string) => /^[a-z]{2}$/.test(name) && name !== ENGLISH;

const namesIn = (folder: string) =>
  existsSync(folder) ? readdirSync(folder).filter(name => !name.startsWith('.')).sort() : [];

// Skipping a misnamed file would withdraw its guide from every phone.
const readEach = <Item>(folder: string, read: (file: string) => Item) =>
  readAll(
    namesIn(folder)
      .map(name => join(folder, name))
      .map(file => () => isMarkdown(file) ? read(file) : refuse(`${file}: only .md files belong here.`)),
  );

export function wordsIn(folder: string, english?: Words) {
  const words: Words = new Map();
  readEach(join(folder, 'words'), file => readWords(file, words, english));
  return words;
}

function readEnglish(folder: string) {
  const wording = { language: ENGLISH, words: wordsIn(folder) };
  const quotesFile = join(folder, 'quotes.csv');
  const guidesFolder = join(folder, 'guides');
  const [passages, guides, courses] = readAll([
    () => readQuotes(quotesFile),
    () => existsSync(guidesFolder) ? readEach(guidesFolder, file => readGuide(file, wording)) : refuse(`${guidesFolder}: there is no such folder.`),
    () => readEach(join(folder, 'courses'), file => readCourse(file, wording)),
  ]);
  if (passages.every(passage => passage.premium)) {
    refuse(`${quotesFile}: there must be at least one free quote.`);
  }
  const clash = guides.find(({ id }) => courses.some(({ days }) => days.some(day => day.id === id)));
  if (clash) {
    refuse(`${join(guidesFolder, clash.id)}.md: a course's day has this name. Rename the guide.`);
  }
  return { words: wording.words, passages, guides, courses };
}

const namesake = (file: string, originals: { id: string }[]) =>
  originals.find(({ id }) => id === parse(file).name) ?? refuse(`${file}: no English file has this name.`);

function readTranslation(folder: string, english: ReturnType<typeof readEnglish>) {
  const language = parse(folder).base;
  if (!isLanguage(language)) {
    refuse(`${folder}: name a translation's folder by its two-letter language code, such as es.`);
  }
  const stray = namesIn(folder).find(name => !PARTS.includes(name));
  if (stray) {
    refuse(`${join(folder, stray)}: only ${PARTS.join(', ')} belong here.`);
  }
  const creditsFile = join(folder, 'credits.md');
  const originals = existsSync(creditsFile) ? withCreditsFrom(creditsFile, english.words) : english.words;
  const wording = { language, words: wordsIn(folder, originals) };
  const quotesFile = join(folder, 'quotes.csv');
  const [quotes, guides, courses] = readAll([
    () => (existsSync(quotesFile) ? readTranslatedQuotes(quotesFile, english.passages) : []),
    () => readEach(join(folder, 'guides'), file => readGuide(file, wording, namesake(file, english.guides))),
    () => readEach(join(folder, 'courses'), file => readCourse(file, wording, namesake(file, english.courses))),
  ]);
  return { language, quotes, guides, courses };
}

/** Reads a whole content folder, or throws with the faults of every file in it. */
export function readContent(folder = 'content') {
  const english = readEnglish(folder);
  const translations = readAll(
    namesIn(folder)
      .map(name => join(folder, name))
      .filter(inner => PARTS.some(part => existsSync(join(inner, part))))
      .map(inner => () => readTranslation(inner, english)),
  );
  const passages = english.passages.map(passage => ({
    ...passage,
    translations: Object.fromEntries(
      translations.flatMap(({ language, quotes }) =>
        quotes.filter(({ id }) => id === passage.quoteId).map(({ source, text }) => [language, { source, text }] as const),
      ),
    ),
  }));
  return { passages, guides: english.guides, courses: english.courses, translations };
}

export type Content = ReturnType<typeof readContent>;
