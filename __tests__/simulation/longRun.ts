// Runs seeds until MEMBER_DAYS have passed, or runs only the seeds that are named.
import { once } from 'node:events';
import { build } from 'esbuild';
import { functionsBuild } from '../../scripts/functionsBuild';
import { launch, main } from '../../scripts/support/processes';
import { daysOf, sumOf } from './figures';

const MEMBER_DAYS = Number(process.env.MEMBER_DAYS ?? 100_000);
const WORKERS = Number(process.env.WORKERS ?? 2);
const SEEDS_A_BATCH = 36;
const MEAN_MEMBERS = 8 / 3;
const MOST_FAILURES = 50;
// Most of a story's garbage dies young, and with this much room is never copied.
const NODE_FLAGS = [
  '--max-semi-space-size=128',
  '--min-semi-space-size=128',
  '--single-threaded-gc',
];

main(async () => {
  // One plain file runs faster than Jest's modules. No story opens a screen.
  const options = functionsBuild('__tests__/simulation/batch.ts', 'build/simulation');
  await build({ ...options, external: [...options.external, '*/routes'] });

  const started = Date.now();
  const passed = new Map();
  const failed = [];
  const totals = () => sumOf([{ memberDays: 0 }, ...passed.values()]);

  async function runBatch(seeds) {
    const { child } = launch(process.execPath, [...NODE_FLAGS, options.outfile, ...seeds], {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      env: { NODE_ENV: 'production' },
    });
    child.on('message', ({ seed, figures }) => passed.set(seed, figures));
    await once(child, 'close');
    failed.push(...seeds.filter(seed => !passed.has(seed)));
    const seconds = Math.round((Date.now() - started) / 1000);
    console.log(
      `Seeds ${seeds[0]} to ${seeds.at(-1)} done. After ${seconds} s, ${totals().memberDays}`,
      `member-days in ${passed.size} stories have passed. Failed: ${failed.join(' ') || 'none'}`,
    );
    console.log(JSON.stringify(totals()));
  }

  let nextSeed = Number(process.env.SEED ?? 0);
  let daysUnderWay = 0;
  const isEnough = () => totals().memberDays + daysUnderWay * MEAN_MEMBERS >= MEMBER_DAYS;
  async function work() {
    while (!isEnough() && failed.length < MOST_FAILURES) {
      const seeds = Array.from({ length: SEEDS_A_BATCH }, () => nextSeed++);
      const days = seeds.reduce((sum, seed) => sum + daysOf(seed), 0);
      daysUnderWay += days;
      await runBatch(seeds);
      daysUnderWay -= days;
    }
  }

  const named = process.argv.slice(2).map(Number);
  await (named.length > 0 ? runBatch(named) : Promise.all(Array.from({ length: WORKERS }, work)));
  return Number(failed.length > 0);
});
