import fc from 'fast-check';
import { liveThrough } from './household';

// `npm run simulate` asks for many more of both.
const HOUSEHOLDS = Number(process.env.HOUSEHOLDS ?? 3);
const DAYS = Number(process.env.DAYS ?? 30);

function seededRandom(seed) {
  let batch = [];
  let round = 0;
  return () => {
    if (batch.length === 0) {
      batch = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), {
        seed: seed * 100_003 + round++,
        numRuns: 1000,
      });
    }
    return batch.pop() / 2 ** 30;
  };
}

test(
  'through days of bad luck nothing is lost, doubled or shown to the wrong account',
  async () => {
    const seeds = Array.from(
      { length: HOUSEHOLDS },
      (_, index) => fc.readConfigureGlobal().seed + index,
    );
    const stories = await Promise.all(
      seeds.map(seed =>
        liveThrough(DAYS, seededRandom(seed)).catch(error => {
          throw Object.assign(error, {
            message: `With SEED=${seed} HOUSEHOLDS=1: ${error.message}`,
          });
        }),
      ),
    );
    const totals = Object.keys(stories[0]).map(figure => [
      figure,
      stories.reduce((sum, story) => sum + story[figure], 0),
    ]);
    process.stdout.write(`Simulated ${JSON.stringify(Object.fromEntries(totals))}\n`);
    // A run in which little happened would prove little.
    const { holds, words, kills } = Object.fromEntries(totals);
    expect(Math.min(holds, words, kills)).toBeGreaterThan((HOUSEHOLDS * DAYS) / 5);
  },
  HOUSEHOLDS * DAYS * 3000,
);
