import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineError, PromptCard } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { selectLockSetting } from '../../../../libs/redux/lock/lockSlice';
import { unlock } from '../../../../libs/redux/lock/unlocking';
import { LOCK_REASONS } from './reasons';
import { UnlockByAccount } from './UnlockByAccount';

interface Props {
  /** Shows the phone's prompt without waiting for a tap. */
  askAtOnce?: boolean;
}

function UnlockByPhone({ askAtOnce }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const opening = useAttempt(() => dispatch(unlock(t('lock.reason'))), LOCK_REASONS);
  const onArrival = useEffectEvent(() => askAtOnce && opening.run());
  useEffect(() => {
    onArrival();
  }, []);
  return (
    <PromptCard icon="lock-outline" title={t('lock.title')} body={t('lock.body')}>
      <InlineError message={opening.error} />
      <Button label={t('lock.unlock')} busy={opening.busy} onPress={opening.run} />
    </PromptCard>
  );
}

/** Shown in place of something private while `selectLocked` is true. */
export function LockedCard(props: Props) {
  const setting = useAppSelector(selectLockSetting);
  return setting === 'account' ? <UnlockByAccount /> : setting && <UnlockByPhone {...props} />;
}
