import Papa from 'papaparse';
import * as v from 'valibot';
import type { Passage } from '../../libs/domain/content/quote';
import { foldText } from '../../libs/domain/text';
import { checkFields, lineField, premiumField, traditionField } from './fields';
import { readText, refuse, unlessFaulty } from './files';

const MAX_KILOBYTES = 1000;
const DELIMITERS = [',', ';', '\t', '|'];

const passageSchema = v.object({
  tradition: traditionField,
  source: lineField(120),
  text: lineField(500),
  premium: premiumField,
});

const COLUMNS = Object.keys(passageSchema.entries);

const namesIn = (cells: string[]) => cells.map(cell => cell.trim().toLowerCase());
const isHeader = (cells: string[]) => COLUMNS.every(column => namesIn(cells).includes(column));
const isBlank = (cells: string[]) => cells.every(cell => !cell.trim());

// Prose is full of commas and semicolons, so the delimiter is the one that reveals the header.
function readTable(file: string) {
  const text = readText(file, MAX_KILOBYTES);
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    const header = rows.find(isHeader);
    if (header) {
      return { rows, errors, names: namesIn(header), headerIndex: rows.indexOf(header) };
    }
  }
  return refuse(`${file}: no header row names the columns ${COLUMNS.join(', ')}.`);
}

export function readQuotes(file: string) {
  const { rows, errors, names, headerIndex } = readTable(file);
  const doubled = COLUMNS.find(column => names.indexOf(column) !== names.lastIndexOf(column));
  if (doubled) {
    refuse(`${file}, row ${headerIndex + 1}: two columns are named ${doubled}.`);
  }

  const passages: Passage[] = [];
  const faults: string[] = [];
  const rowOfWords = new Map<string, number>();
  rows.forEach((cells, index) => {
    if (isBlank(cells) || isHeader(cells)) {
      return;
    }
    const report = (fault: string) => faults.push(`${file}, row ${index + 1}: ${fault}`);
    const record = Object.fromEntries(names.map((name, column) => [name, cells[column]]));
    const { fields: passage, faults: fieldFaults } = checkFields(passageSchema, record);
    if (index < headerIndex) {
      // Above the header, a title is fine. A quote there means that the header was sorted with the rows.
      if (passage) {
        report('this quote is above the header row.');
      }
    } else if (errors.some(({ row }) => row === index)) {
      report('a quotation mark is not closed. Inside a quoted cell, write each one twice.');
    } else if (!isBlank(cells.slice(names.length))) {
      report('there are more cells than columns. Put quotation marks around text with commas.');
    } else if (!passage) {
      fieldFaults.forEach(({ fault }) => report(fault));
    } else {
      const words = foldText(passage.text).replace(/[\p{P}\s]/gu, '');
      if (rowOfWords.has(words)) {
        report(`the text repeats row ${rowOfWords.get(words)}.`);
      }
      rowOfWords.set(words, index + 1);
      passages.push(passage);
    }
  });
  return unlessFaulty(faults, passages);
}
