import type { ServerContext } from '../../functions/src/core/feature';
import { queueDot } from '../../functions/src/globe/dots';
import { publishGlobe } from '../../functions/src/globe/publish';
import { coarsen } from '../../libs/domain/globe/lights';
import { endOfDate, localDateAt } from '../../libs/domain/localDate';
import { readTowns } from '../../scripts/cities/geoNames';

const SAMPLE_SIZE = 640;

let towns: ReturnType<typeof readTowns> | undefined;

/** People placed in towns in proportion to their populations. The result is the same each time. */
export function crowdOf(size: number) {
  towns ??= readTowns();
  const every = towns.reduce((sum, town) => sum + town.population, 0) / size;
  let passed = 0;
  return towns.flatMap(town => {
    const before = Math.round(passed / every);
    passed += town.population;
    const person = { position: coarsen(town), timeZone: town.timeZone };
    return Array<typeof person>(Math.round(passed / every) - before).fill(person);
  });
}

/** Queues a dot on the globe for each of `size` made-up people. Running it again adds nobody. */
export function gatherCrowd({ db, now }: ServerContext, size: number) {
  const crowd = crowdOf(size);
  return db.runTransaction(async transaction =>
    crowd.forEach(({ position, timeZone }, index) => {
      const dot = { ...position, until: endOfDate(localDateAt(now(), timeZone), timeZone) };
      queueDot(db, transaction, `sample${index}`, dot);
    }),
  );
}

export async function sampleGlobe(context: ServerContext) {
  await gatherCrowd(context, SAMPLE_SIZE);
  await publishGlobe(context);
}
