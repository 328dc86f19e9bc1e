import * as v from 'valibot';
import { GUIDE_KINDS, type Guide } from '../../libs/domain/content/guide';
import { choiceField, premiumField, traditionField } from './fields';
import { fingerprint } from './fingerprint';
import { readPage, titleFields } from './frontMatter';
import { readBody, type Words } from './markdown';

const frontMatterSchema = v.object({
  tradition: traditionField,
  kind: choiceField(GUIDE_KINDS),
  ...titleFields,
  premium: premiumField,
  order: v.pipe(
    v.unknown(),
    v.toString(),
    v.regex(/^\d{1,3}$/, 'must be a whole number under 1000'),
    v.transform(Number),
  ),
});

/** The language that a file is in, and that language's recited words. */
export interface Wording {
  language: string;
  words: Words;
}

export const withRevision = (guide: Omit<Guide, 'revision'>): Guide => ({ ...guide, revision: fingerprint(guide) });

export function readGuide(file: string, { language, words }: Wording, english?: object) {
  const { id, fields, lines } = readPage(file, frontMatterSchema, english);
  return withRevision({ id, language, ...fields, question: null, ...readBody(lines, words) });
}
