import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, InlineError } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useAnnouncement } from '../../../libs/core/useAnnouncement';
import { useAttempt } from '../../../libs/core/useAttempt';
import { selectLocationObstacle } from '../../../libs/redux/times/accessSlice';
import { enableLocation, selectIsLocating } from '../../../libs/redux/times/place';

/** The button, under a line on whatever stands in its way. */
export function EnableLocation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const obstacle = useAppSelector(selectLocationObstacle);
  const locating = useAppSelector(selectIsLocating);
  const [asked, setAsked] = useState(false);
  const enable = useAttempt(() => dispatch(enableLocation()).then(() => setAsked(true)));
  // A phone that was never asked also says "denied".
  const note =
    obstacle && (asked || obstacle !== 'denied') ? t(`times.place.obstacles.${obstacle}`) : null;
  useAnnouncement(asked ? note : null);
  return (
    <>
      {note && (
        <AppText variant="caption" tone="warning" centered>
          {note}
        </AppText>
      )}
      <InlineError message={enable.error} />
      <Button
        icon="crosshairs-gps"
        label={t('times.place.enable')}
        onPress={enable.run}
        busy={enable.busy || locating}
      />
    </>
  );
}
