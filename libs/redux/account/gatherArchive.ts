import { archiveOf, type Archive } from '../../domain/account/archive';
import { withUnsent } from '../../domain/journal/change';
import { changesLane } from '../journal/lanes';
import { selectDrafts } from '../journal/selectors';
import { holdsLane } from '../practice/history';
import { selectMember } from '../practice/member';
import type { Thunk } from '../store';

/** Everything on the server, with whatever is still only on this phone. */
export const gatherArchive =
  (): Thunk<Promise<Archive>> =>
  async (_dispatch, getState, { backend, services }) => {
    // Taken first, so that work which leaves the outbox during the reads is in one or the other.
    const state = getState();
    const [logs, reflections] = await Promise.all([
      backend.account.allLogs(),
      backend.account.allReflections(),
    ]);
    const unsentLogs = holdsLane
      .selectWaiting(state)
      .map(hold => ({ ...hold, kind: 'prayed' as const }));
    return archiveOf(
      {
        member: selectMember(state),
        logs: [...logs, ...unsentLogs],
        reflections: withUnsent(reflections, changesLane.selectWaiting(state)),
        drafts: selectDrafts(state),
      },
      services.clock.now(),
    );
  };
