import fc from 'fast-check';
import { sumOf } from './figures';
import { liveThrough, SEEDS_A_ROUND, storyOf } from './stories';

const DAYS = 25;

const BAD_LUCK = ['kills', 'hangs', 'serverErrors', 'lostReplies', 'lateReplies'];

const { seed: round } = fc.readConfigureGlobal();
const seeds = Array.from({ length: 6 }, (_, index) => round * SEEDS_A_ROUND + index);

test.each([
  [
    'nothing is lost, doubled, left behind or shown to the wrong account',
    'household',
    ['holds', 'reflections', 'edits', 'photosAttached'],
  ],
  [
    'a feed holds what is shared with its member, and no more',
    'friends',
    ['follows', 'shares', 'privacyChanges', 'postsShown', 'postsWithheld'],
  ],
  [
    'a group sees what was shared with it, and no more',
    'circle',
    ['requests', 'requestSharings', 'hidings', 'requestsWithheld'],
  ],
])('through days of bad luck %s', async (_outcome, story, events) => {
  const own = seeds.filter(seed => storyOf(seed).name === story);
  const totals = sumOf(await Promise.all(own.map(seed => liveThrough(seed, DAYS))));
  process.stdout.write(`Simulated ${JSON.stringify(totals)}\n`);
  // A run in which less happened would prove little.
  expect([...BAD_LUCK, ...events].filter(event => !(totals[event] > 5))).toEqual([]);
  expect(Math.min(totals.wrongClocks, totals.requestsShown ?? 1)).toBeGreaterThan(0);
});
