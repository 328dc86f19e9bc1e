import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ListRow, RowGroup, SkeletonCard } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { selectNewCount } from '../../../libs/redux/groups/selectors';
import { GroupRow } from './GroupRow';
import { useLiveGroups } from './useLiveGroups';

const ALWAYS_SHOWN = 3;

/** For the top of Community: the member's first few groups, and any other with something new. */
export function YourGroups() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const { groups, live, known } = useLiveGroups();
  const shown = useAppSelector(
    state =>
      groups.filter(
        (group, index) => index < ALWAYS_SHOWN || selectNewCount(state, group, uid) > 0,
      ),
    shallowEqual,
  );
  if (!known && live.status === 'loading') {
    return <SkeletonCard />;
  }
  if (known && groups.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('groups.yours')}>
      {shown.map(group => (
        <GroupRow key={group.id} group={group} />
      ))}
      {(!known || shown.length < groups.length) && (
        <ListRow title={t('groups.seeAll')} tone="accent" onPress={() => navigate('Groups')} />
      )}
    </RowGroup>
  );
}
