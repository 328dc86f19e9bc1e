import { existsSync, readdirSync } from 'node:fs';
import { extname, join } from 'node:path';
import { ContentFaults, refuse, unlessFaulty } from './files';
import { readGuide } from './readGuide';
import { readQuotes } from './readQuotes';

export const isGuideFile = (file: string) => extname(file).toLowerCase() === '.md';

function readAllQuotes(file: string) {
  const passages = readQuotes(file);
  return passages.some(passage => !passage.premium)
    ? passages
    : refuse(`${file}: there must be at least one free quote.`);
}

function guideFilesIn(folder: string) {
  const names = existsSync(folder) ? readdirSync(folder) : refuse(`${folder}: there is no such folder.`);
  return names.filter(name => !name.startsWith('.')).sort().map(name => join(folder, name));
}

/** Reads a whole content folder, or throws with the faults of every file in it. */
export function readContent(folder = 'content') {
  const faults: string[] = [];
  function gather<Item>(read: () => Item[]) {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof ContentFaults)) {
        throw error;
      }
      faults.push(error.message);
      return [];
    }
  }

  const passages = gather(() => readAllQuotes(join(folder, 'quotes.csv')));
  const guides = gather(() => guideFilesIn(join(folder, 'guides'))).flatMap(file =>
    // Skipping a misnamed file would withdraw its guide from every phone.
    gather(() => (isGuideFile(file) ? [readGuide(file)] : refuse(`${file}: only .md files belong here.`))),
  );
  return unlessFaulty(faults, { passages, guides });
}

export type Content = ReturnType<typeof readContent>;
