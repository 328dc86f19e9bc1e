import { isDeepStrictEqual } from 'node:util';
import type { Guide } from '../../libs/domain/content/guide';
import type { Passage } from '../../libs/domain/content/quote';
import { excerpt } from './fields';

interface Kind<Item> {
  describe(item: Item): string;
  /** What an editor writes. */
  fields: (keyof Item)[];
  /** Fields that match an edited item to its old version, the most reliable first. */
  knownBy: (keyof Item)[];
}

function changesOf<Item>({ describe, fields, knownBy }: Kind<Item>) {
  return (before: Item[], after: Item[]) => {
    const removed = new Set(before);
    const added = new Set(after);
    const changed: Item[] = [];
    for (const key of knownBy) {
      for (const item of added) {
        const earlier = before.find(old => old[key] === item[key] && removed.has(old));
        if (earlier) {
          removed.delete(earlier);
          added.delete(item);
          if (fields.some(field => !isDeepStrictEqual(earlier[field], item[field]))) {
            changed.push(item);
          }
        }
      }
    }
    return [
      ...[...added].map(item => `add     ${describe(item)}`),
      ...changed.map(item => `change  ${describe(item)}`),
      ...[...removed].map(item => `remove  ${describe(item)}`),
    ];
  };
}

export const quoteChanges = changesOf<Passage>({
  describe: ({ source, text }) => `quote ${source} ${excerpt(text)}`,
  fields: ['tradition', 'source', 'text', 'premium', 'quoteId', 'translations'],
  knownBy: ['quoteId', 'text', 'source'],
});

export const guideChanges = changesOf<Guide>({
  describe: ({ id, title }) => `guide ${id} ${excerpt(title)}`,
  fields: ['revision', 'bodyMarkdown'],
  knownBy: ['id'],
});
