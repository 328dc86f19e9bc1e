import { useTranslation } from 'react-i18next';
import { Button, Column, PendingNote } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Person } from '../../../../libs/domain/community/people';
import {
  followLane,
  selectFollowStatus,
  toggleFollow,
} from '../../../../libs/redux/community/follows';

export function FollowButton({ person, compact }: { person: Person; compact?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectFollowStatus(state, person.uid));
  const pending = useAppSelector(state =>
    followLane.selectIsPending(state, tap => tap.uid === person.uid),
  );
  return (
    <Column gap="xs">
      {' '}
      <Button
        compact={compact}
        kind={status === 'none' ? 'primary' : 'secondary'}
        label={t(`community.follow.${status}`)}
        accessibilityLabel={t(`community.follow.spoken.${status}`, { name: person.displayName })}
        onPress={() => dispatch(toggleFollow(person.uid))}
      />
      {pending && <PendingNote />}
    </Column>
  );
}
