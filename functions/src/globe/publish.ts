import * as v from 'valibot';
import { collection } from '../../../libs/domain/collection';
import {
  GLOBE_ID,
  globeDots,
  globes,
  packLights,
  type Dot,
  type GlobeRecord,
} from '../../../libs/domain/globe/lights';
import { collectionOf, docOf, toUpdate } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { countPerson, lightsOf, type Tally } from './tally';

export const PAGE_SIZE = 1000;
/** A run starts no page after this, and leaves the rest to the next minute's. */
const RUN_MS = 50_000;

/**
 * One tally for each coming midnight, whose id is that instant in epoch milliseconds. Deleting it
 * at midnight removes everyone whose day has ended.
 */
const globeTallies = collection('globeTallies', v.object({ cells: v.string() }));

/** Counts a page of dots and publishes the globe. It is one transaction, so no dot is counted twice. */
function publishPage({ db, now }: ServerContext, dotIds: string[]) {
  const refs = dotIds.map(id => docOf(db, globeDots, id));
  return db.runTransaction(async transaction => {
    const saved = await transaction.get(collectionOf(db, globeTallies));
    const dots = refs.length > 0 ? await transaction.getAll(...refs) : [];
    const time = now();

    const tallies = new Map<number, Tally>();
    for (const tally of saved.docs) {
      if (Number(tally.id) > time) {
        tallies.set(Number(tally.id), new Map(JSON.parse(tally.data().cells)));
      } else {
        transaction.delete(tally.ref);
      }
    }

    const changed = new Map<number, Tally>();
    function count(dot: Dot | null | undefined, change: 1 | -1) {
      const midnight = dot?.until ?? 0;
      if (dot && midnight > time) {
        const tally: Tally = tallies.get(midnight) ?? new Map();
        countPerson(tally, dot, change);
        tallies.set(midnight, tally);
        changed.set(midnight, tally);
      }
    }
    for (const dot of dots) {
      const { wanted, counted, pending } = dot.data() ?? {};
      if (!pending) {
        continue;
      }
      count(counted, -1);
      count(wanted, 1);
      if (wanted) {
        transaction.update(dot.ref, toUpdate(globeDots, { counted: wanted, pending: false }));
      } else {
        transaction.delete(dot.ref);
      }
    }

    changed.forEach((tally, midnight) =>
      transaction.set(docOf(db, globeTallies, String(midnight)), {
        cells: JSON.stringify([...tally]),
      }),
    );
    const record: GlobeRecord = { lights: packLights(lightsOf([...tallies.values()])) };
    transaction.set(docOf(db, globes, GLOBE_ID), record);
  });
}

/** Brings `globe/today` up to date. A minute in which nothing happened costs two reads. */
export async function publishGlobe(context: ServerContext) {
  const { db, now } = context;
  const started = now();
  // Not in the transaction, where this query's lock would block every prayer that arrives meanwhile.
  const nextPage = async () => {
    const page = await collectionOf(db, globeDots)
      .where('pending', '==', true)
      .select()
      .limit(PAGE_SIZE)
      .get();
    return page.docs.map(dot => dot.id);
  };

  const [earliest] = (await collectionOf(db, globeTallies).select().limit(1).get()).docs;
  const midnightPassed = earliest && Number(earliest.id) <= started;
  let page;
  do {
    page = await nextPage();
    if (page.length > 0 || midnightPassed) {
      await publishPage(context, page);
    }
  } while (page.length === PAGE_SIZE && now() - started < RUN_MS);
}
