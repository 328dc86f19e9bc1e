import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../libs/components';
import { useAppDispatch } from '../../../libs/core/store';
import type { Person } from '../../../libs/domain/community/people';
import { formatList } from '../../../libs/localization/formats';
import { blockPerson, dismissFollower, unblockPerson } from '../../../libs/redux/community/people';

const ACTIONS = { remove: dismissFollower, block: blockPerson, unblock: unblockPerson };

export type PersonAction = keyof typeof ACTIONS;

interface Props {
  action: PersonAction;
  person: Person;
}

/** Asks for confirmation before removing a follower, blocking or unblocking. */
export function PersonActionSheet({ action, person, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title={t(`community.${action}.title`, { name: person.displayName })}
      body={t(`community.${action}.body`)}
      confirmLabel={t(`community.${action}.confirm`)}
      destructive={action !== 'unblock'}
      onConfirm={() => dispatch(ACTIONS[action](person.uid))}
      onClose={onClose}
    />
  );
}

export function PersonActionButton({ action, person }: Props) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const label = t(`community.${action}.action`);
  return (
    <>
      <Button
        compact
        kind="secondary"
        label={label}
        accessibilityLabel={formatList([label, person.displayName], 'space')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <PersonActionSheet action={action} person={person} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}
