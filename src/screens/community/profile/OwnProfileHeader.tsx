import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectMember } from '../../../../libs/redux/member/selectors';
import { selectStreak } from '../../../../libs/redux/streak/selectors';
import { ProfileCard } from './ProfileCard';

const LISTS = [
  { list: 'followers', icon: 'account-multiple', hue: 'teal' },
  { list: 'following', icon: 'account-heart', hue: 'rose' },
  { list: 'requests', icon: 'account-clock', hue: 'blue' },
] as const;

/** The top of the member's own profile, which needs no network. */
export function OwnProfileHeader() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { displayName, tradition, isPrivate } = useAppSelector(selectMember);
  const { current, longest } = useAppSelector(selectStreak);
  return (
    <>
      <ProfileCard name={displayName} practice={{ tradition, streak: current, longest }} />
      <RowGroup
        footnote={t(isPrivate ? 'community.profile.ownPrivate' : 'community.profile.ownPublic')}
      >
        {LISTS.map(({ list, ...badge }) => (
          <ListRow
            key={list}
            {...badge}
            title={t(`community.people.${list}.title`)}
            onPress={() => navigate('People', { list })}
          />
        ))}
      </RowGroup>
    </>
  );
}
