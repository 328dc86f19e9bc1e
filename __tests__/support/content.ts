import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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

/** Gives a function that writes an editor's folder. Call it once, at the top of a file. */
export function testFolders() {
  const root = mkdtempSync(join(tmpdir(), 'daywick-content-'));
  afterAll(() => rmSync(root, { recursive: true }));
  return files => {
    const folder = mkdtempSync(join(root, 'content-'));
    mkdirSync(join(folder, 'guides'));
    Object.entries(files).forEach(([name, data]) => writeFileSync(join(folder, name), data));
    return folder;
  };
}
