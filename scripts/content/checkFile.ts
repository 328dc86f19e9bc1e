import { basename, dirname, relative, sep } from 'node:path';
import { ENGLISH } from '../../libs/domain/content/language';
import { isLanguage, isMarkdown, readContent, wordsIn } from './readContent';
import { readCourse } from './readCourse';
import { readGuide } from './readGuide';
import { readQuotes } from './readQuotes';
import { readWords } from './readWords';
import { refuse } from './files';

/** What one file holds. A translated file makes sense only with the rest, so it gives its whole language. */
export function checkFile(file: string, folder = 'content') {
  const [top = ''] = relative(folder, file).split(sep);
  const part = basename(dirname(file));
  if (isLanguage(top)) {
    return readContent(folder).translations.find(({ language }) => language === top) ?? refuse(`${file}: there is no such file.`);
  }
  if (!isMarkdown(file)) {
    return readQuotes(file);
  }
  if (part === 'words') {
    return Object.fromEntries(readWords(file, new Map()));
  }
  const read = part === 'courses' ? readCourse : readGuide;
  return read(file, { language: ENGLISH, words: wordsIn(folder) });
}
