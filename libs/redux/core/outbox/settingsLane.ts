import { lastChosenAt, pathsOf, pickPaths } from '../../../domain/choices';
import type { Collection } from '../../../domain/collection';
import type { Fields, Transaction } from '../../../ports/backend';
import { selectNow } from '../statusSlice';
import type { Format } from '../storage/format';
import type { Selector, Thunk } from '../types';
import { outboxLane } from './lane';
import { sender } from './sender';

interface Stamped {
  chosenAt: Record<string, number>;
}

interface Options<Data, Changes> {
  kind: string;
  format: Format<Changes>;
  /** Its document has the member's uid as id. */
  collection: Collection<Data>;
  /** The phone's copy of that document. */
  selectSaved: Selector<Stamped | null | undefined>;
  /** Fields to write with a change, and any other writes that belong in its transaction. */
  alsoWrite(write: {
    uid: string;
    saved: Data | null;
    changes: Changes;
    madeAt: number;
    now: number;
    transaction: Transaction;
  }): Fields<Data>;
  createsMember?: true;
}

/** A lane of changes to a document of settings. For each setting the later choice wins, whichever arrives first. */
export function settingsLane<Data extends Stamped, Changes extends Fields<Data>>({
  kind,
  format,
  collection,
  selectSaved,
  alsoWrite,
  createsMember,
}: Options<Data, Changes>) {
  const lane = outboxLane(kind, format);
  return {
    ...lane,

    /** Shows at once, is sent when it can be, and rolls back with a notice if refused. */
    change:
      (changes: Changes): Thunk =>
      (dispatch, getState) => {
        const state = getState();
        const paths = pathsOf(changes).sort();
        // Two clocks never quite agree, and a choice must beat those that its member has seen.
        const seenAt = Math.max(
          lastChosenAt(selectSaved(state)?.chosenAt ?? {}, paths, selectNow(state)),
          ...lane.selectEntries(state).flatMap(entry => (entry.uncheckedClock ? [] : entry.madeAt)),
        );
        dispatch(lane.queue(paths.join(), changes, seenAt));
      },

    sender: sender(lane, {
      createsMember,
      send: ({ payload, madeAt }, { backend, account: { uid }, getState }) =>
        backend.transact(async transaction => {
          const saved = await transaction.get(collection, uid);
          const now = selectNow(getState());
          const isLatest = (path: string) =>
            lastChosenAt(saved?.chosenAt ?? {}, [path], now) <= madeAt;
          const changes = pickPaths(payload, isLatest);
          const stamps = pathsOf(changes).map(path => [path, madeAt]);
          if (stamps.length > 0) {
            transaction.merge(collection, uid, {
              ...alsoWrite({ uid, saved, changes, madeAt, now, transaction }),
              ...changes,
              chosenAt: Object.fromEntries(stamps),
            });
          }
        }),
      isReflected: ({ payload, madeAt }, state) =>
        pathsOf(payload).every(path => (selectSaved(state)?.chosenAt[path] ?? -1) >= madeAt),
    }),
  };
}
