import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OfferCard } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { EVERY_DAY } from '../../../libs/domain/reminders/settings';
import { formatTimeOfDay } from '../../../libs/localization/formats';
import {
  declineReminder,
  noteOfferShown,
  switchDailyReminder,
} from '../../../libs/redux/reminders/choices';
import { selectQuarterHour } from '../../../libs/redux/reminders/selectors';
import { useAcceptOffer } from './useAcceptOffer';

export function ReminderOffer() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const accept = useAcceptOffer('reminders.offer.set');
  // The time of the hold, which must not drift while the card waits.
  const [at] = useState(useAppSelector(selectQuarterHour));
  useEffect(() => dispatch(noteOfferShown()), [dispatch]);
  return (
    <OfferCard
      icon="bell-outline"
      title={t('reminders.offer.title')}
      body={t('reminders.offer.body')}
    >
      <Button
        compact
        kind="secondary"
        label={t('reminders.offer.accept', { time: formatTimeOfDay(at, clock.uses24Hours()) })}
        onPress={() => accept(switchDailyReminder(true, [{ at, weekdays: EVERY_DAY }]))}
      />
      <Button
        compact
        kind="quiet"
        label={t('reminders.decline')}
        onPress={() => dispatch(declineReminder())}
      />
    </OfferCard>
  );
}
