import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import type { TextKey } from '../../../libs/localization';
import type { Thunk } from '../../../libs/redux/core/types';

const REFUSALS: Record<string, TextKey> = {
  groupNotFound: 'groups.join.notFound',
  groupFull: 'groups.join.full',
  ownerBlocked: 'groups.join.ownerBlocked',
  tooManyGuesses: 'groups.join.throttled',
  tooManyGroups: 'groups.tooMany',
};

/** Creates or joins a group, then opens it in place of the form. */
export function useCreateOrJoinGroup() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useAttempt(async (request: Thunk<Promise<string>>) => {
    const groupId = await dispatch(request);
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('GroupDetail', { groupId }));
    }
  }, REFUSALS);
}
