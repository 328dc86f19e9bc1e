import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useAppDispatch } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import type { TextKey } from '../../../libs/localization';
import type { Thunk } from '../../../libs/redux/core/types';

export const JOIN_REFUSALS: Record<string, TextKey> = {
  groupNotFound: 'groups.join.notFound',
  groupFull: 'groups.join.full',
  ownerBlocked: 'groups.join.ownerBlocked',
  tooManyGuesses: 'groups.join.throttled',
  tooManyGroups: 'groups.tooMany',
};

const inPlaceOfForm = (groupId: string): NavigationAction =>
  StackActions.replace('GroupDetail', { groupId });

/** Creates or joins a group, then opens it. */
export function useCreateOrJoinGroup(open = inPlaceOfForm) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useAttempt(async (request: Thunk<Promise<string>>) => {
    const groupId = await dispatch(request);
    if (navigation.isFocused()) {
      navigation.dispatch(open(groupId));
    }
  }, JOIN_REFUSALS);
}
