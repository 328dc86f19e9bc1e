import { useMemo } from 'react';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import { selectGroupIds, selectGroups } from '../../../libs/redux/groups/selectors';
import { watchGroups } from '../../../libs/redux/groups/watchGroups';

/** All the member's groups, kept fresh while the screen is in view. */
export function useLiveGroups() {
  const groupIds = useAppSelector(selectGroupIds);
  const groups = useAppSelector(selectGroups);
  const live = useLive(useMemo(() => watchGroups(groupIds), [groupIds]));
  return { groups, live, known: groups.length > 0 || groupIds.length === 0 };
}
