import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BADGE_GRADIENTS, type BadgeHue } from '../../../libs/common/palette';
import { ListRow } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import type { GroupView } from '../../../libs/domain/groups/group';
import { tallyOf } from '../../../libs/domain/groups/roster';
import { formatList } from '../../../libs/localization/formats';
import { selectNewCount } from '../../../libs/redux/groups/selectors';
import { NewPill } from './NewPill';
import { useGroupMembers } from './useGroupMembers';

const HUES = Object.keys(BADGE_GRADIENTS) as BadgeHue[];
const MOST_NAMED = 2;

/** A group, who in it has prayed today, and what is new. */
export function GroupRow({ group }: { group: GroupView }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const members = useGroupMembers(group);
  const count = useAppSelector(state => selectNewCount(state, group, uid));
  const tally = tallyOf(members);
  const summary =
    tally.total > 0
      ? t('groups.summary', tally)
      : t('groups.detail.members', { count: members.length });
  const prayed = members.filter(member => member.status === 'prayedToday');
  const names = formatList(
    prayed.slice(0, MOST_NAMED).map(member => member.displayName),
    'comma',
  );
  const who =
    prayed.length > MOST_NAMED
      ? t('groups.andMore', { names, count: prayed.length - MOST_NAMED })
      : names;
  return (
    <ListRow
      icon="account-group"
      hue={HUES[group.createdAt % HUES.length]}
      title={group.name}
      description={who ? `${summary}\n${who}` : summary}
      accessibilityLabel={formatList(
        [group.name, count > 0 && t('groups.newsSpoken', { count }), summary, who],
        'comma',
      )}
      trailing={count > 0 ? <NewPill label={t('groups.news', { count })} /> : undefined}
      onPress={() => navigate('GroupDetail', { groupId: group.id })}
    />
  );
}
