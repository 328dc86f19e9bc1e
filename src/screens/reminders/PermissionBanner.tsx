import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useAnnouncement } from '../../../libs/core/useAnnouncement';
import { selectReminderObstacle, unblockReminders } from '../../../libs/redux/reminders/access';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const dispatch = useAppDispatch();
  const obstacle = useAppSelector(selectReminderObstacle);
  const fault = obstacle === 'exact' ? 'inexact' : 'blocked';
  const title = t(`reminders.${fault}.title`);
  useAnnouncement(obstacle && title);
  return (
    obstacle && (
      <Banner
        icon={obstacle === 'exact' ? 'clock-alert-outline' : 'bell-off-outline'}
        tone="warning"
        title={title}
        body={t(`reminders.${fault}.body`)}
      >
        <Button
          compact
          kind="secondary"
          label={t('reminders.allow')}
          accessibilityLabel={t(`reminders.${fault}.action`)}
          onPress={() =>
            obstacle === 'exact'
              ? reminders.openSettings(obstacle)
              : dispatch(unblockReminders(obstacle))
          }
        />
      </Banner>
    )
  );
}
