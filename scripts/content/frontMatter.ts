import { parse } from 'node:path';
import matter from 'gray-matter';
import * as v from 'valibot';
import { idSchema } from '../../libs/domain/text';
import { checkFields, lineField } from './fields';
import { ContentFaults, readLines, refuse } from './files';

/** All that a translation's front matter gives. */
export const titleFields = { title: lineField(60), summary: lineField(160) };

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

/**
 * The id, fields and remaining lines of a guide or a course. A translation takes every field but
 * its title and summary from `english`, so that it can never unlock what is paid for.
 */
export function readPage<Entries extends v.ObjectEntries>(
  file: string,
  schema: v.ObjectSchema<Entries, undefined>,
  english?: object,
) {
  const lines = readLines(file);
  const { record, body } = splitFrontMatter(file, lines.map(line => line.text).join('\n'));
  const bodyStart = lines.length - body.split('\n').length;
  const id = parse(file).name;

  const given = english ? { ...english, title: record.title, summary: record.summary } : record;
  const { fields, faults: fieldFaults } = checkFields(schema, given);
  const faults = fieldFaults.map(({ field, fault }) => {
    const line = lines.slice(0, bodyStart).find(({ text }) => text.toLowerCase().startsWith(field));
    return `${(line ?? lines[0])?.at}: ${fault}`;
  });
  if (!v.is(idSchema, id)) {
    faults.push(`${file}: name the file with plain letters, digits and hyphens.`);
  }
  if (!body.trim()) {
    faults.push(`${file}, line ${bodyStart + 1}: the guide has no text.`);
  }
  if (!fields || faults.length > 0) {
    throw new ContentFaults(faults);
  }
  return { id, fields, lines: lines.slice(bodyStart) };
}
