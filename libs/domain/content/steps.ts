import { markIn, numbersIn } from './marks';

interface Step {
  /** The heading of the section that the step is in. */
  heading: string;
  markdown: string;
}

interface Block {
  heading: string;
  /** Null for the text around a numbered list. */
  number: number | null;
  indent: number;
  lines: string[];
}

function blocksOf(bodyMarkdown: string) {
  let block: Block = { heading: '', number: null, indent: 0, lines: [] };
  const blocks = [block];
  function begin(next: Partial<Block>) {
    block = { heading: block.heading, number: null, indent: 0, lines: [], ...next };
    blocks.push(block);
  }
  for (const line of bodyMarkdown.split('\n')) {
    const [marker, number] = /^(\d+)[.)] +/.exec(line) ?? [];
    if (line.startsWith('## ')) {
      begin({ heading: line.slice(3).trim() });
    } else if (marker) {
      begin({ number: Number(number), indent: marker.length, lines: [line.slice(marker.length)] });
    } else if (block.number !== null && /^\S/.test(line) && block.lines.at(-1) === '') {
      begin({ lines: [line] });
    } else {
      block.lines.push(line.replace(new RegExp(`^ {0,${block.indent}}`), ''));
    }
  }
  return blocks;
}

const isRepeat = (line: string) => markIn(line)?.name === 'repeat';

/**
 * A guide as one step a page: each numbered item, and the text around them. After an item marked
 * `[repeat: 2-7]` those steps come again, so that nobody has to page back while praying.
 */
export function stepsOf(bodyMarkdown: string): Step[] {
  const numbered = new Map<number, string>();
  return blocksOf(bodyMarkdown).flatMap(({ heading, number, lines }) => {
    const own = lines
      .filter(line => !isRepeat(line))
      .join('\n')
      .trim();
    const repeated = lines
      .filter(isRepeat)
      .flatMap(line => numbersIn(markIn(line)?.value ?? ''))
      .map(earlier => numbered.get(earlier));
    if (number !== null) {
      numbered.set(number, own);
    }
    return [own, ...repeated].flatMap(markdown => (markdown ? [{ heading, markdown }] : []));
  });
}
