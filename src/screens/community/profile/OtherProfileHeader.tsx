import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../../../libs/components';
import type { Person, Profile } from '../../../../libs/domain/community/people';
import { FollowButton } from '../people/FollowButton';
import { RequestButtons } from '../people/RequestButtons';
import { ProfileCard } from './ProfileCard';

interface Props {
  person: Person;
  profile: Profile | null | undefined;
  blocked: boolean;
}

/** The top of someone else's profile. Their name shows while the rest loads. */
export function OtherProfileHeader({ person, profile, blocked }: Props) {
  const { t } = useTranslation();
  if (!profile || blocked) {
    return <ProfileCard name={person.displayName} practice={null} />;
  }
  return (
    <>
      <ProfileCard
        name={person.displayName}
        practice={profile.practice}
        followsViewer={profile.incoming === 'accepted'}
      >
        <FollowButton person={person} />
      </ProfileCard>
      {profile.incoming === 'pending' && (
        <Card>
          <AppText variant="heading" centered>
            {t('community.profile.asked')}
          </AppText>
          <AppText variant="caption" tone="muted" centered>
            {t('community.people.requests.note')}
          </AppText>
          <RequestButtons person={person} />
        </Card>
      )}
    </>
  );
}
