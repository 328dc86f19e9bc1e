import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { selectAlarmFault } from '../../../../libs/redux/pray/praySlice';

/** Says so when a locked phone will not end the timer on time. */
export function AlarmBanner() {
  const { t } = useTranslation();
  const { timerAlarm } = useServices();
  const fault = useAppSelector(selectAlarmFault);
  useAnnouncement(fault && t(`pray.alarm.${fault}.title`));
  return (
    fault && (
      <Banner
        icon="bell-alert-outline"
        tone="warning"
        title={t(`pray.alarm.${fault}.title`)}
        body={t(`pray.alarm.${fault}.body`)}
      >
        {fault !== 'failed' && (
          <Button
            compact
            kind="secondary"
            label={t('pray.alarm.allow')}
            onPress={() => timerAlarm.openSettings(fault)}
          />
        )}
      </Banner>
    )
  );
}
