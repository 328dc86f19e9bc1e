import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Person } from '../../../../libs/domain/community/people';
import { formatList } from '../../../../libs/localization/formats';
import {
  blockPerson,
  dismissFollower,
  unblockPerson,
} from '../../../../libs/redux/community/people';

const STEPS = { remove: dismissFollower, block: blockPerson, unblock: unblockPerson };

export type Step = keyof typeof STEPS;

interface Props {
  step: Step;
  person: Person;
}

/** Says what a step will change before taking it. */
export function StepSheet({ step, person, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title={t(`community.${step}.title`, { name: person.displayName })}
      body={t(`community.${step}.body`)}
      confirmLabel={t(`community.${step}.confirm`)}
      destructive={step !== 'unblock'}
      onConfirm={() => dispatch(STEPS[step](person.uid))}
      onClose={onClose}
    />
  );
}

export function StepButton({ step, person }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const label = t(`community.${step}.action`);
  return (
    <>
      <Button
        compact
        kind="secondary"
        label={label}
        spokenLabel={formatList([label, person.displayName], 'space')}
        onPress={() => setAsking(true)}
      />
      {asking && <StepSheet step={step} person={person} onClose={() => setAsking(false)} />}
    </>
  );
}
