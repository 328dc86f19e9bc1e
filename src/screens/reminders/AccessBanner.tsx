import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useAnnouncement } from '../../../libs/core/useAnnouncement';
import { selectReminderObstacle, unblockReminders } from '../../../libs/redux/times/reminders';

export function AccessBanner() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const dispatch = useAppDispatch();
  const lacking = useAppSelector(selectReminderObstacle);
  const fault = lacking === 'exact' ? 'inexact' : 'blocked';
  const title = t(`times.reminders.${fault}.title`);
  useAnnouncement(lacking && title);
  return (
    lacking && (
      <Banner
        icon={lacking === 'exact' ? 'clock-alert-outline' : 'bell-off-outline'}
        tone="warning"
        title={title}
        body={t(`times.reminders.${fault}.body`)}
      >
        <Button
          compact
          kind="secondary"
          label={t('times.reminders.allow')}
          spokenLabel={t(`times.reminders.${fault}.action`)}
          onPress={() =>
            lacking === 'exact'
              ? reminders.openSettings(lacking)
              : dispatch(unblockReminders(lacking))
          }
        />
      </Banner>
    )
  );
}
