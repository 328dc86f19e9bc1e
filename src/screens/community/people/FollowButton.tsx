import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ConfirmSheet, PendingNote } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Person } from '../../../../libs/domain/community/people';
import {
  followLane,
  selectFollowStatus,
  toggleFollow,
} from '../../../../libs/redux/community/follows';
import { selectProfile } from '../../../../libs/redux/community/profile';

export function FollowButton({ person, compact }: { person: Person; compact?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectFollowStatus(state, person.uid));
  const pending = useAppSelector(state =>
    followLane.selectIsPending(state, tap => tap.uid === person.uid),
  );
  const isPublic = useAppSelector(state => selectProfile(state, person.uid)?.isPrivate === false);
  const [confirming, setConfirming] = useState(false);
  const toggle = () => dispatch(toggleFollow(person.uid));
  return (
    <Column gap="xs">
      <Button
        compact={compact}
        kind={status === 'none' ? 'primary' : 'secondary'}
        label={t(`community.follow.${status}`)}
        accessibilityLabel={t(`community.follow.spoken.${status}`, { name: person.displayName })}
        onPress={status === 'accepted' && !isPublic ? () => setConfirming(true) : toggle}
      />
      {pending && <PendingNote />}
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('community.unfollow.title', { name: person.displayName })}
          body={t('community.unfollow.body')}
          confirmLabel={t('community.unfollow.confirm')}
          onConfirm={() => status === 'accepted' && toggle()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Column>
  );
}
