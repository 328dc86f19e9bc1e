import { archiveOf, type Archive } from '../../domain/account/archive';
import { photosToExport, type PhotoToExport } from '../../domain/account/photos';
import type { Collection } from '../../domain/collection';
import { prayerLogId, prayerLogs } from '../../domain/prayerLog';
import { readTime } from '../core/clock';
import type { Thunk } from '../core/types';
import { readUpTo, refreshJournal } from '../journal/reading';
import { selectDrafts, selectJournal } from '../journal/selectors';
import { selectMember } from '../member/selectors';
import { holdsLane } from '../streak/selectors';

// Small enough that a page arrives within a request's time limit.
const PAGE_SIZE = 200;

/** Every one of the member's documents in a collection. */
const readAllOwn =
  <Data extends { userId: string }>(
    from: Collection<Data>,
    idOf: (record: Data) => string,
  ): Thunk<Promise<Data[]>> =>
  async (_dispatch, _getState, { backend, account }) => {
    const all: Data[] = [];
    let last: Data | undefined;
    do {
      const page = await backend.list(from, {
        where: [['userId', '==', account.uid]],
        orderBy: [['id', 'asc']],
        startAfter: last && [idOf(last)],
        limit: PAGE_SIZE,
      });
      all.push(...page);
      last = page[PAGE_SIZE - 1];
    } while (last);
    return all;
  };

interface Gathering {
  signal?: AbortSignal;
  /** Gives the paths of the photos that it saved, by their keys. */
  savePhotos?(photos: PhotoToExport[]): Promise<Map<string, string>>;
}

/** Everything on the server, with whatever is still only on this phone. */
export const gatherArchive =
  ({ signal, savePhotos }: Gathering = {}): Thunk<Promise<Archive>> =>
  async (dispatch, getState, { exportFeatures }) => {
    // Taken first, so that a hold which leaves the outbox during the reads is in one or the other.
    const unsentLogs = holdsLane
      .selectWaiting(getState())
      .map(hold => ({ ...hold, kind: 'prayed' as const }));
    const [others, logs] = await Promise.all([
      exportFeatures(),
      dispatch(readAllOwn(prayerLogs, log => prayerLogId(log.userId, log.localDate))),
    ]);
    // Firestore answers this from the summary's listener, which the reads above bring up to date.
    await dispatch(refreshJournal());
    await dispatch(readUpTo(Infinity, signal));
    const state = getState();
    const reflections = selectJournal(state);
    const drafts = selectDrafts(state);
    const photoPaths = (await savePhotos?.(photosToExport(reflections, drafts))) ?? new Map();
    return archiveOf(
      {
        member: selectMember(state),
        logs: [...logs, ...unsentLogs],
        reflections,
        drafts,
        photoPaths,
        others,
      },
      dispatch(readTime()),
    );
  };
