import { useEffect } from 'react';
import { useServices } from '../../libs/core/services';
import { openInTab } from './navigationRef';

export function useNotificationTaps() {
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.watchTaps(kind =>
        kind === 'activity' ? openInTab('Community', 'Activity') : openInTab('Today'),
      ),
    [reminders],
  );
}
