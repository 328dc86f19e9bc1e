import Papa from 'papaparse';
import type * as v from 'valibot';
import { checkFields } from './fields';
import { readText, refuse, unlessFaulty } from './files';

const MAX_KILOBYTES = 1000;
const DELIMITERS = [',', ';', '\t', '|'];

const namesIn = (cells: string[]) => cells.map(cell => cell.trim().toLowerCase());
const isBlank = (cells: string[]) => cells.every(cell => !cell.trim());
const isHeader = (cells: string[], columns: string[]) => columns.every(column => namesIn(cells).includes(column));

// Prose is full of commas and semicolons, so the delimiter is the one that reveals the header.
function parseRows(file: string, columns: string[]) {
  const text = readText(file, MAX_KILOBYTES);
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    const header = rows.find(cells => isHeader(cells, columns));
    if (header) {
      return { rows, errors, names: namesIn(header), headerIndex: rows.indexOf(header) };
    }
  }
  return refuse(`${file}: no header row names the columns ${columns.join(', ')}.`);
}

interface Table<Entries extends v.ObjectEntries> {
  schema: v.ObjectSchema<Entries, undefined>;
  /** Those that the header must name. */
  columns: string[];
  /** What is wrong with a row whose cells are each fine. */
  faultIn(record: v.InferOutput<v.ObjectSchema<Entries, undefined>>, row: number): string | undefined;
}

/** The rows of a spreadsheet of quotes, or the faults of them all. */
export function readTable<Entries extends v.ObjectEntries>(file: string, { schema, columns, faultIn }: Table<Entries>) {
  const { rows, errors, names, headerIndex } = parseRows(file, columns);
  const doubled = Object.keys(schema.entries).find(column => names.indexOf(column) !== names.lastIndexOf(column));
  if (doubled) {
    refuse(`${file}, row ${headerIndex + 1}: two columns are named ${doubled}.`);
  }

  const faults: string[] = [];
  const records = rows.flatMap((cells, index) => {
    if (isBlank(cells) || isHeader(cells, columns)) {
      return [];
    }
    const report = (fault?: string) => fault && faults.push(`${file}, row ${index + 1}: ${fault}`);
    const record = Object.fromEntries(names.map((name, column) => [name, cells[column]]));
    const { fields, faults: fieldFaults } = checkFields(schema, record);
    if (index < headerIndex) {
      // Above the header, a title is fine. A quote there means that the header was sorted with the rows.
      if (fields) {
        report('this quote is above the header row.');
      }
    } else if (errors.some(({ row }) => row === index)) {
      report('a quotation mark is not closed. Inside a quoted cell, write each one twice.');
    } else if (!isBlank(cells.slice(names.length))) {
      report('there are more cells than columns. Put quotation marks around text with commas.');
    } else if (fields) {
      report(faultIn(fields, index + 1));
    } else {
      fieldFaults.forEach(({ fault }) => report(fault));
    }
    return fields ? [fields] : [];
  });
  return unlessFaulty(faults, records).length > 0 ? records : refuse(`${file}: there are no quotes under the header.`);
}
