import fc from 'fast-check';
import { stepsOf } from './steps';

const GUIDE = `## Before

Find a clean place.

## First

1. Stand.
2. Recite.

   > Words

3. Bow.

That is one.

## Second

10. Rise again.

    [repeat: 2-3]`;

test('each numbered item is a page, and repeated steps come again under the new heading', () => {
  expect(stepsOf(GUIDE).map(({ heading, markdown }) => [heading, markdown])).toEqual([
    ['Before', 'Find a clean place.'],
    ['First', 'Stand.'],
    ['First', 'Recite.\n\n> Words'],
    ['First', 'Bow.'],
    ['First', 'That is one.'],
    ['Second', 'Rise again.'],
    ['Second', 'Recite.\n\n> Words'],
    ['Second', 'Bow.'],
  ]);
});

test('no word of a guide is lost or reordered', () => {
  const start = fc.constantFrom('', '\n', '1. ', '\n12) ', '   ', '   > ', '- ');
  fc.assert(
    fc.property(fc.array(start), starts => {
      const text = starts.map((mark, index) => `${mark}word${index}`).join('\n');
      const pages = stepsOf(text).map(step => step.markdown);
      expect(pages.join('\n').match(/word\d+/g)).toEqual(text.match(/word\d+/g));
    }),
    { seed: 1 },
  );
});
