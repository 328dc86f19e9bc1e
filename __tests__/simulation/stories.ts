import fc from 'fast-check';

// `npm run simulate` asks for many more of both.
const HOUSEHOLDS = Number(process.env.HOUSEHOLDS ?? 3);
const DAYS = Number(process.env.DAYS ?? 30);

export const TIMEOUT_MS = HOUSEHOLDS * DAYS * 3000;

/** A run in which less happened would prove little. */
export const EVENTFUL = (HOUSEHOLDS * DAYS) / 5;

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

/** Runs a story once for each seed, side by side. Prints and gives the sum of their figures. */
export async function tellStories(story) {
  const seeds = Array.from(
    { length: HOUSEHOLDS },
    (_, index) => fc.readConfigureGlobal().seed + index,
  );
  const stories = await Promise.all(
    seeds.map(seed =>
      story(DAYS, seededRandom(seed)).catch(error => {
        throw Object.assign(error, {
          message: `With SEED=${seed} HOUSEHOLDS=1: ${error.message}`,
        });
      }),
    ),
  );
  const totals = Object.fromEntries(
    Object.keys(stories[0]).map(figure => [
      figure,
      stories.reduce((sum, figures) => sum + figures[figure], 0),
    ]),
  );
  process.stdout.write(`Simulated ${JSON.stringify(totals)}\n`);
  return totals;
}
