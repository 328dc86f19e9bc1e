import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Loadable,
  PromptCard,
  Screen,
  SkeletonCard,
  type LoadState,
} from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import type { GroupView } from '../../../libs/domain/groups/group';
import { selectGroup, selectGroupIds } from '../../../libs/redux/groups/selectors';
import { watchGroups } from '../../../libs/redux/groups/watchGroups';

export function useBackToCommunity() {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popToTop());
}

interface Props {
  groupId: string;
  children(group: GroupView, live: LoadState): ReactNode;
}

/** Subscribes to a group and renders `children` with it, or a message if the member is no longer in it. */
export function GroupLoader({ groupId, children }: Props) {
  const { t } = useTranslation();
  const backToCommunity = useBackToCommunity();
  const live = useLive(useMemo(() => watchGroups([groupId]), [groupId]));
  const group = useAppSelector(state => selectGroup(state, groupId));
  const knownGone = !useAppSelector(selectGroupIds).includes(groupId);
  if (group) {
    return children(group, live);
  }
  return (
    <Screen>
      <Loadable state={live} saved={knownGone} skeleton={<SkeletonCard lines={6} />}>
        <PromptCard
          icon="account-group-outline"
          title={t('groups.gone.title')}
          body={t('groups.gone.body')}
        >
          <Button label={t('groups.gone.back')} onPress={backToCommunity} />
        </PromptCard>
      </Loadable>
    </Screen>
  );
}
