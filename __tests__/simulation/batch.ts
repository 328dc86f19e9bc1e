// Lives through the seeds that it is given, and tells `longRun.ts` of each. A single seed is traced.
import pLimit from 'p-limit';
import '../support/english';
import { daysOf } from './figures';
import { liveThrough } from './stories';

/** Enough to keep this process busy while others wait for the emulator. */
const SIDE_BY_SIDE = 6;

const seeds = process.argv.slice(2).map(Number);
const trace = seeds.length === 1 ? console.log : undefined;
// The Admin SDK takes a stack for every request.
Error.stackTraceLimit = trace ? 20 : 0;
const limit = pLimit(SIDE_BY_SIDE);

async function tell(seed) {
  const figures = await liveThrough(seed, daysOf(seed), trace).catch(error =>
    console.error(trace ? error : error.message),
  );
  await new Promise(sent => (figures ? process.send({ seed, figures }, sent) : sent()));
}

const longestFirst = seeds.toSorted((a, b) => daysOf(b) - daysOf(a));
Promise.all(longestFirst.map(seed => limit(tell, seed))).then(() => process.exit());
