import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const guideFile = (fields = {}, body = '## Begin\n\n1. Sit still.') =>
  [
    '---',
    ...Object.entries({
      tradition: 'taoism',
      kind: 'beginner',
      title: 'Quiet sitting',
      summary: 'Let the water clear.',
      premium: 'no',
      order: 1,
      ...fields,
    }).map(([name, value]) => `${name}: ${value}`),
    '---',
    '',
    body,
    '',
  ].join('\n');

export const courseFile = (text = 'Paid words') =>
  guideFile(
    { title: 'A still week' },
    [1, 2, 3, 4, 5, 6, 7]
      .map(
        day =>
          `# Part ${day}\n\n${day > 1 ? text : 'A sample'}.\n\n[question: ${day > 1 ? text : 'Why'}?]`,
      )
      .join('\n\n'),
  );

/** Gives a function that writes an editor's folder. Call it once, at the top of a file. */
export function testFolders() {
  const root = mkdtempSync(join(tmpdir(), 'daywick-content-'));
  afterAll(() => rmSync(root, { recursive: true }));
  return files => {
    const folder = mkdtempSync(join(root, 'content-'));
    mkdirSync(join(folder, 'guides'));
    Object.entries(files).forEach(([name, data]) => {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), data);
    });
    return folder;
  };
}
