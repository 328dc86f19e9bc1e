import { useCallback, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector, useSession } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { useWhileOnScreen } from '../../../../libs/core/useOnScreen';
import type { GroupView } from '../../../../libs/domain/groups/group';
import { listRequests } from '../../../../libs/domain/requests/page';
import { watchNothing } from '../../../../libs/redux/core/liveQuery';
import { groupsApi } from '../../../../libs/redux/groups/groupsApi';
import { groupSeen } from '../../../../libs/redux/groups/groupsSlice';
import { selectSeenUpTo } from '../../../../libs/redux/groups/selectors';
import { selectMember } from '../../../../libs/redux/member/selectors';
import { selectOwnRequests } from '../../../../libs/redux/requests/list';
import { watchPrayerList } from '../../../../libs/redux/requests/listSlice';

function useOlderPages({ id, firstPage }: GroupView) {
  const [wanted, setWanted] = useState(false);
  const query = groupsApi.useOlderRequestsInfiniteQuery(id, { skip: !wanted });
  // Pages that could not be checked again may hold something withdrawn.
  const pages = query.isError ? undefined : query.data?.pages;
  const loadNext = query.isError ? query.refetch : query.fetchNextPage;
  return {
    pages,
    hasMore: (pages?.at(-1) ?? firstPage).next !== null,
    busy: query.isFetching,
    error: query.error,
    load: () => (wanted ? loadNext() : setWanted(true)),
  };
}

export type OlderPages = ReturnType<typeof useOlderPages>;

/** Marks the group's requests as read. Gives how far they had been read before this visit. */
function useSeenBefore({ id: groupId, firstPage }: GroupView) {
  const dispatch = useAppDispatch();
  const [seenUpTo] = useState(useAppSelector(state => selectSeenUpTo(state, groupId)));
  const upTo = firstPage.requests[0]?.postedAt;
  useWhileOnScreen(
    useCallback((): undefined => {
      if (upTo) {
        dispatch(groupSeen({ groupId, upTo }));
      }
    }, [dispatch, groupId, upTo]),
  );
  return seenUpTo;
}

export function useGroupRequests(group: GroupView) {
  const { uid } = useSession().account;
  const { blockedIds } = useAppSelector(selectMember);
  const own = useAppSelector(state => selectOwnRequests(state, uid));
  const older = useOlderPages(group);
  const requests = useMemo(
    () =>
      listRequests(group.id, [group.firstPage, ...(older.pages ?? [])], own).filter(
        ({ authorId }) => group.roster[authorId] && !blockedIds.includes(authorId),
      ),
    [group, older.pages, own, blockedIds],
  );
  const hasOwn = [...requests, ...group.firstPage.requests].some(
    ({ authorId }) => authorId === uid,
  );
  useLive(hasOwn ? watchPrayerList : watchNothing);
  return { requests, older, seenUpTo: useSeenBefore(group) };
}
