import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { SetupError } from '../support/prerequisites';

/** Every problem that an editor has to fix, one to a line. */
export class ContentFaults extends SetupError {
  constructor(faults: string[]) {
    super(faults.join('\n'));
  }
}

export function refuse(fault: string): never {
  throw new ContentFaults([fault]);
}

export function unlessFaulty<Value>(faults: string[], value: Value) {
  if (faults.length > 0) {
    throw new ContentFaults(faults);
  }
  return value;
}

/** Runs every read, so that one faulty file does not hide the faults of the next. */
export function readAll<Values extends unknown[]>(reads: [...{ [At in keyof Values]: () => Values[At] }]) {
  const faults: string[] = [];
  const values = reads.map(read => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof ContentFaults)) {
        throw error;
      }
      faults.push(error.message);
    }
  });
  return unlessFaulty(faults, values as Values);
}

// Control codes, the zeros of unmarked UTF-16, and the mark left by an earlier bad conversion.
const NOT_TEXT = /(?!\t)[\p{Cc}\ufffd]/u;

export function readText(file: string, maxKilobytes: number) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    refuse(`${file}: there is no such file.`);
  }
  if (stats.size > maxKilobytes * 1000) {
    refuse(`${file}: the file is over ${maxKilobytes} KB.`);
  }
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) {
    refuse(`${file}: the file is not UTF-8. Save it again as UTF-8 ("CSV UTF-8" in a spreadsheet).`);
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const garbled = text.split('\n').findIndex(line => NOT_TEXT.test(line));
  if (garbled >= 0) {
    refuse(`${file}, line ${garbled + 1}: a character here is not UTF-8 text. Retype the line, or save the file again as UTF-8.`);
  }
  // Pasted text brings no-break spaces, at which a phone could not wrap a line.
  return text.normalize('NFC').replace(/\p{Zs}/gu, ' ');
}

const MAX_MARKDOWN_KILOBYTES = 100;

export interface Line {
  text: string;
  /** The file and line number, for a fault. */
  at: string;
}

export const readLines = (file: string): Line[] =>
  readText(file, MAX_MARKDOWN_KILOBYTES)
    .split('\n')
    .map((text, index) => ({ text: text.replace(/\t/g, '    ').trimEnd(), at: `${file}, line ${index + 1}` }));
