import { markIn, numbersIn, POSTURES } from '../../libs/domain/content/marks';
import { unlessFaulty, type Line } from './files';

const WORDS_A_MINUTE = 180;

/** Markdown that the reader would show as raw marks. */
const UNSUPPORTED = {
  'headings other than ## and ###': /^[\s>]*(#|#{4,})\s/,
  'links or pictures': /\]\(/,
  tables: /^[\s>]*\|/,
  code: /`|~~~/,
  HTML: /<[a-z/!][^>]*>/i,
  'line breaks made with a backslash': /\\$/,
  'dividing lines': /^[\s>]*([-*_=]\s*){3,}$/,
};

/** Recited words by name, each with the edition that it was checked against. */
export type Words = Map<string, { markdown: string; credit: string }>;

export const unsupportedIn = ({ text, at }: Line) =>
  Object.entries(UNSUPPORTED)
    .filter(([, pattern]) => pattern.test(text))
    .map(([marks]) => `${at}: the reader does not show ${marks}.`);

/** Splits at each heading that matches. What comes before the first is left out. */
export function sectionsOf(lines: Line[], marker: RegExp) {
  const sections: { heading: Line; title: string; lines: Line[] }[] = [];
  for (const line of lines) {
    if (marker.test(line.text)) {
      sections.push({ heading: line, title: line.text.replace(marker, '').trim(), lines: [] });
    } else {
      sections.at(-1)?.lines.push(line);
    }
  }
  return sections;
}

export const textOf = (lines: Line[]) => lines.map(line => line.text).join('\n').trim();

function markFault({ text }: Line, before: Line[], next: Line | undefined, words: Words) {
  const mark = markIn(text);
  const isCrowded = mark ? before.at(-1)?.text || next?.text : /\[(words|posture|repeat):/i.test(text);
  if (isCrowded) {
    return 'put this mark on a line of its own, between empty lines.';
  }
  switch (mark?.name) {
    case undefined:
      return null;
    case 'words':
      return words.has(mark.value) ? null : `this language's words folder has no "${mark.value}".`;
    case 'posture':
      return POSTURES.some(name => name === mark.value) ? null : `the posture must be one of ${POSTURES.join(', ')}.`;
    case 'repeat': {
      const steps = numbersIn(mark.value);
      const earlier = before.map(line => Number(/^\d+(?=[.)] )/.exec(line.text)?.[0]));
      return steps.length > 0 && steps.every(step => earlier.includes(step))
        ? null
        : 'a repeat names earlier steps, as in [repeat: 2, 4-6].';
    }
    default:
      return 'the marks are [words: …], [posture: …] and [repeat: …].';
  }
}

/** The text of a guide or a day, with the recited words that it names written out. */
export function readBody(lines: Line[], words: Words) {
  const credits = new Set<string>();
  const faults: string[] = [];
  const written = lines.map((line, index) => {
    const fault = markFault(line, lines.slice(0, index), lines[index + 1], words);
    faults.push(...unsupportedIn(line), ...(fault ? [`${line.at}: ${fault}`] : []));
    const mark = markIn(line.text);
    const recited = mark?.name === 'words' && words.get(mark.value);
    if (!recited) {
      return line;
    }
    credits.add(recited.credit);
    const indent = line.text.slice(0, line.text.indexOf('['));
    return { ...line, text: recited.markdown.replace(/^/gm, indent) };
  });

  const bodyMarkdown = textOf(written);
  // The same words in their own script, and again in ours, take no longer to read.
  const read = bodyMarkdown.replace(/^ *> [>*].*/gm, '').match(/\p{L}\S*/gu);
  return unlessFaulty(faults, {
    minutes: Math.ceil((read?.length ?? 1) / WORDS_A_MINUTE),
    credits: [...credits].filter(Boolean),
    bodyMarkdown,
  });
}
