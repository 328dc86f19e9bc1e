import { parse } from 'node:path';
import matter from 'gray-matter';
import * as v from 'valibot';
import { GUIDE_KINDS, type Guide } from '../../libs/domain/content/guide';
import { idSchema } from '../../libs/domain/text';
import { checkFields, choiceField, lineField, premiumField, traditionField } from './fields';
import { ContentFaults, readText, refuse } from './files';
import { fingerprint } from './fingerprint';

const MAX_KILOBYTES = 20;
const WORDS_A_MINUTE = 180;

const frontMatterSchema = v.object({
  tradition: traditionField,
  kind: choiceField(GUIDE_KINDS),
  title: lineField(60),
  summary: lineField(160),
  premium: premiumField,
  order: v.pipe(
    v.unknown(), v.toString(), v.regex(/^\d{1,3}$/, 'must be a whole number under 1000'),
    v.transform(Number),
  ),
});

/** Markdown that the reader would show as raw marks. */
const UNSUPPORTED = {
  'headings other than ## and ###': /^[\s>]*(#|#{4,})\s/,
  'links or pictures': /\]\(/,
  'tables': /^[\s>]*\|/,
  'code': /`|~~~/,
  'HTML': /<[a-z/!][^>]*>/i,
  'line breaks made with a backslash': /\\$/,
  'dividing lines': /^[\s>]*([-*_=]\s*){3,}$/,
};

function splitFrontMatter(file: string, text: string) {
  // Anything after the dashes names a language, and gray-matter runs "---js" as code.
  if (!/^\n*---\n(.*\n)*?---(\n|$)/.test(text)) {
    refuse(`${file}, line 1: a guide starts with front matter between two lines of just ---.`);
  }
  try {
    const { data, content } = matter(text.trimStart(), { language: 'yaml' });
    const fields = Object.entries<unknown>(data).map(([name, value]) => [name.toLowerCase(), value] as const);
    return { record: Object.fromEntries(fields), body: content };
  } catch (error) {
    const { mark, reason } = error as { mark: { line: number }; reason: string };
    return refuse(
      `${file}, line ${text.indexOf('---') + mark.line + 1}: the front matter cannot be read (${reason}). Put quotation marks around text with a colon.`,
    );
  }
}

export function readGuide(file: string): Guide {
  const lines = readText(file, MAX_KILOBYTES)
    .split('\n')
    .map(line => line.trimEnd());
  const { record, body } = splitFrontMatter(file, lines.join('\n'));
  const bodyStart = lines.length - body.split('\n').length;
  const bodyMarkdown = body.trim();
  const id = parse(file).name;

  const faults: string[] = [];
  const report = (index: number, fault: string) => faults.push(`${file}, line ${Math.max(0, index) + 1}: ${fault}`);
  if (!v.is(idSchema, id)) {
    faults.push(`${file}: name the file with plain letters, digits and hyphens.`);
  }
  const { fields, faults: fieldFaults } = checkFields(frontMatterSchema, record);
  for (const { field, fault } of fieldFaults) {
    report(lines.slice(0, bodyStart).findIndex(line => line.toLowerCase().startsWith(field)), fault);
  }
  if (!bodyMarkdown) {
    report(bodyStart, 'the guide has no text.');
  }
  lines.slice(bodyStart).forEach((line, index) => {
    for (const [marks, pattern] of Object.entries(UNSUPPORTED)) {
      if (pattern.test(line)) {
        report(bodyStart + index, `the reader does not show ${marks}.`);
      }
    }
  });
  if (!fields || faults.length > 0) {
    throw new ContentFaults(faults);
  }

  const minutes = Math.ceil((bodyMarkdown.match(/\p{L}\S*/gu)?.length ?? 1) / WORDS_A_MINUTE);
  return { id, ...fields, minutes, revision: fingerprint([fields, bodyMarkdown]), bodyMarkdown };
}
