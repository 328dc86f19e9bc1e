import * as v from 'valibot';
import { idFromSource, type Passage } from '../../libs/domain/content/quote';
import { foldText } from '../../libs/domain/text';
import { idField, lineField, premiumField, traditionField } from './fields';
import { fingerprint } from './fingerprint';
import { readTable } from './readTable';

/** Makes a check that names the earlier row in which a value stood. */
function repeatCheck(what: string) {
  const rows = new Map<string, number>();
  return (value: string, row: number) => {
    const earlier = value && rows.get(value);
    rows.set(value, row);
    return earlier ? `the ${what} repeats row ${earlier}.` : undefined;
  };
}

export function readQuotes(file: string): Passage[] {
  const repeatedText = repeatCheck('text');
  const repeatedId = repeatCheck('id');
  const rows = readTable(file, {
    schema: v.object({ id: idField, tradition: traditionField, source: lineField(120), text: lineField(500), premium: premiumField }),
    columns: ['tradition', 'source', 'text', 'premium'],
    faultIn: ({ id, text }, row) => repeatedText(foldText(text).replace(/[\p{P}\s]/gu, ''), row) ?? repeatedId(id, row),
  });

  const names = rows.map(({ id, source }) => id || idFromSource(source));
  return rows.map(({ id, ...passage }) => {
    const name = idFromSource(passage.source);
    const isShared = names.indexOf(name) !== names.lastIndexOf(name);
    const quoteId = id || (isShared ? `${name}-${fingerprint(passage.text)}` : name);
    return { quoteId, ...passage, translations: {} };
  });
}

export function readTranslatedQuotes(file: string, english: Passage[]) {
  const repeatedId = repeatCheck('id');
  return readTable(file, {
    // Most languages run longer than English.
    schema: v.object({ id: idField, source: lineField(160), text: lineField(800) }),
    columns: ['id', 'source', 'text'],
    faultIn: ({ id }, row) =>
      english.some(({ quoteId }) => quoteId === id) ? repeatedId(id, row) : `no English quote has the id "${id}".`,
  });
}
