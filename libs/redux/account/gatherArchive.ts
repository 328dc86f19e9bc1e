import { archiveOf, type Archive } from '../../domain/account/archive';
import type { Collection } from '../../domain/collection';
import { withUnsent } from '../../domain/journal/change';
import { reflections } from '../../domain/journal/reflection';
import { prayerLogId, prayerLogs } from '../../domain/prayerLog';
import { readTime } from '../core/clock';
import type { Thunk } from '../core/types';
import { changesLane } from '../journal/lanes';
import { selectDrafts } from '../journal/selectors';
import { selectMember } from '../member/selectors';
import { holdsLane } from '../streak/selectors';

// Small enough that a page of long reflections arrives within a request's time limit.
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

/** Everything on the server, with whatever is still only on this phone. */
export const gatherArchive =
  (): Thunk<Promise<Archive>> =>
  async (dispatch, getState, { exportFeatures }) => {
    // Taken first, so that work which leaves the outbox during the reads is in one or the other.
    const state = getState();
    const [others, logs, saved] = await Promise.all([
      exportFeatures(),
      dispatch(readAllOwn(prayerLogs, log => prayerLogId(log.userId, log.localDate))),
      dispatch(readAllOwn(reflections, reflection => reflection.id)),
    ]);
    const unsentLogs = holdsLane
      .selectWaiting(state)
      .map(hold => ({ ...hold, kind: 'prayed' as const }));
    return archiveOf(
      {
        member: selectMember(state),
        logs: [...logs, ...unsentLogs],
        reflections: withUnsent(saved, changesLane.selectWaiting(state)),
        drafts: selectDrafts(state),
        others,
      },
      dispatch(readTime()),
    );
  };
