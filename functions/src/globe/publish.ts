import type { DocumentReference } from 'firebase-admin/firestore';
import { GLOBE_PATH, packLights, type GlobeRecord } from '../../../libs/domain/globe/lights';
import type { ServerContext } from '../core/context';
import { dotsIn, type DotRecord } from './dots';
import { countPerson, lightsOf, type Tally } from './tally';

export const PAGE_SIZE = 1000;
/** A run starts no page after this, and leaves the rest to the next minute's. */
const RUN_MS = 50_000;

// There is one tally for each midnight still to come, named by it in epoch milliseconds.
// When it passes, deleting that one document puts out everyone whose day has ended.
const TALLIES = 'globeTallies';

/** One transaction, so overlapping runs count a dot once and a cut-off run counts it not at all. */
function settlePage({ db, now }: ServerContext, refs: DocumentReference[]) {
  return db.runTransaction(async transaction => {
    const saved = await transaction.get(db.collection(TALLIES));
    const dots = refs.length > 0 ? await transaction.getAll(...refs) : [];
    const time = now();

    const tallies = new Map<number, Tally>();
    for (const tally of saved.docs) {
      if (Number(tally.id) > time) {
        tallies.set(Number(tally.id), new Map(JSON.parse(tally.get('cells'))));
      } else {
        transaction.delete(tally.ref);
      }
    }

    const changed = new Map<number, Tally>();
    function count(dot: DotRecord['wanted'] | undefined, change: 1 | -1) {
      const midnight = dot?.until.toMillis() ?? 0;
      if (dot && midnight > time) {
        const tally: Tally = tallies.get(midnight) ?? new Map();
        countPerson(tally, dot, change);
        tallies.set(midnight, tally);
        changed.set(midnight, tally);
      }
    }
    for (const dot of dots.filter(one => one.get('pending'))) {
      const { wanted, counted } = dot.data() as DotRecord;
      count(counted, -1);
      count(wanted, 1);
      if (wanted) {
        transaction.update(dot.ref, { counted: wanted, pending: false });
      } else {
        transaction.delete(dot.ref);
      }
    }

    changed.forEach((tally, midnight) =>
      transaction.set(db.doc(`${TALLIES}/${midnight}`), { cells: JSON.stringify([...tally]) }),
    );
    const record: GlobeRecord = { lights: packLights(lightsOf([...tallies.values()])) };
    transaction.set(db.doc(GLOBE_PATH), record);
  });
}

/** Brings `globe/today` up to date. A minute in which nothing happened costs two reads. */
export async function publishGlobe(context: ServerContext) {
  const { db, now } = context;
  const started = now();
  // Outside the transaction, where it would lock out every prayer that arrives meanwhile.
  const nextPage = async () => {
    const page = await dotsIn(db).where('pending', '==', true).select().limit(PAGE_SIZE).get();
    return page.docs.map(dot => dot.ref);
  };

  const [earliest] = (await db.collection(TALLIES).select().limit(1).get()).docs;
  const midnightPassed = earliest && Number(earliest.id) <= started;
  let page;
  do {
    page = await nextPage();
    if (page.length > 0 || midnightPassed) {
      await settlePage(context, page);
    }
  } while (page.length === PAGE_SIZE && now() - started < RUN_MS);
}
