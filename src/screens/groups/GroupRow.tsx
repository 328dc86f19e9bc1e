import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BADGE_GRADIENTS, type BadgeHue } from '../../../libs/common/palette';
import { ListRow } from '../../../libs/components';
import type { Group } from '../../../libs/domain/groups/group';
import { tallyOf } from '../../../libs/domain/groups/roster';
import { useGroupMembers } from './useGroupMembers';

const HUES = Object.keys(BADGE_GRADIENTS) as BadgeHue[];

export function GroupRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const tally = tallyOf(useGroupMembers(group));
  return (
    <ListRow
      icon="account-group"
      hue={HUES[group.createdAt % HUES.length]}
      title={group.name}
      description={t('groups.summary', tally)}
      onPress={() => navigate('GroupDetail', { groupId: group.id })}
    />
  );
}
