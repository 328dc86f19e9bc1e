import { useTranslation } from 'react-i18next';
import { InlineError, RowGroup, SwitchRow } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { selectLockSetting } from '../../../../libs/redux/lock/lockSlice';
import { switchLock } from '../../../../libs/redux/lock/unlocking';
import { LOCK_REASONS } from './reasons';
import { UnlockByAccount } from './UnlockByAccount';

export function LockSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setting = useAppSelector(selectLockSetting);
  const change = useAttempt(
    (on: boolean) => dispatch(switchLock(on, t('lock.switchReason'))),
    LOCK_REASONS,
  );
  if (setting === 'account') {
    return <UnlockByAccount />;
  }
  return (
    <>
      <RowGroup title={t('lock.onThisPhone')}>
        <SwitchRow
          icon="fingerprint"
          hue="teal"
          title={t('lock.switch')}
          description={t('lock.switchBody')}
          value={setting === 'phone'}
          onChange={change.run}
        />
      </RowGroup>
      <InlineError message={change.error} />
    </>
  );
}
