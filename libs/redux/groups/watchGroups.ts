import { getGroups } from '../../domain/groups/endpoints';
import { groupSignals, type GroupView } from '../../domain/groups/group';
import type { Stop } from '../../ports/listening';
import { deniedAsMissing, loadOnce } from '../core/liveQuery';
import { stopAll } from '../core/tasks';
import type { LiveQuery, Thunk } from '../core/types';
import { groupsApi } from './groupsApi';
import { groupDropped, groupReceived, versionsFetched } from './groupsSlice';
import { selectGroup } from './selectors';

/** A congregation praying at once sends many signals, which one fetch can answer. */
const FETCH_GAP_MS = 1_500;

const viewsReceived =
  (versions: Record<string, number>, views: GroupView[]): Thunk =>
  (dispatch, getState) => {
    for (const groupId of Object.keys(versions)) {
      const view = views.find(({ id }) => id === groupId);
      const before = selectGroup(getState(), groupId);
      dispatch(view ? groupReceived(view) : groupDropped(groupId));
      if (view?.firstPage.version !== before?.firstPage.version) {
        dispatch(groupsApi.util.invalidateTags([{ type: 'OlderRequests', id: groupId }]));
      }
    }
    dispatch(versionsFetched(versions));
  };

const fetchViews = (versions: Record<string, number>) =>
  loadOnce(
    (_dispatch, _getState, { backend }) =>
      backend.call(getGroups, { groupIds: Object.keys(versions) }),
    views => viewsReceived(versions, views),
  );

/** Listens to each group's signal, and fetches the views that have fallen behind, in one call. */
export const watchGroups =
  (groupIds: string[]): LiveQuery =>
  progress =>
  (dispatch, getState, { backend }) => {
    const heard = new Map<string, number>();
    let stopWaiting: Stop | undefined;

    function rest() {
      const timer = setTimeout(() => {
        stopWaiting = undefined;
        catchUp();
      }, FETCH_GAP_MS);
      stopWaiting = () => clearTimeout(timer);
      progress.next();
    }

    function catchUp() {
      if (stopWaiting || heard.size < groupIds.length) {
        return;
      }
      const behind = [...heard].filter(([id, version]) => getState().groupVersions[id] !== version);
      if (behind.length === 0) {
        return progress.next();
      }
      stopWaiting = dispatch(
        fetchViews(Object.fromEntries(behind))({
          next: rest,
          error(cause) {
            stopWaiting = undefined;
            progress.error?.(cause);
          },
        }),
      );
    }

    catchUp();
    const listeners = groupIds.map(groupId =>
      backend.watch(
        groupSignals,
        groupId,
        deniedAsMissing({
          ...progress,
          next(signal) {
            heard.set(groupId, signal?.version ?? 0);
            catchUp();
          },
        }),
      ),
    );
    return stopAll(...listeners, () => {
      heard.clear();
      stopWaiting?.();
    });
  };
