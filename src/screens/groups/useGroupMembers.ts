import { useAppSelector, useSession } from '../../../libs/core/store';
import type { Group } from '../../../libs/domain/groups/group';
import { selectGroupMembers } from '../../../libs/redux/groups/selectors';

export function useGroupMembers(group: Group) {
  const { uid } = useSession().account;
  return useAppSelector(state => selectGroupMembers(state, group, uid));
}
