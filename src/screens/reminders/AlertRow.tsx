import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, Icon, ListRow, PRAYER_BADGES } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { LEAD_MINUTES, leadOf } from '../../../libs/domain/reminders/settings';
import type { MomentId } from '../../../libs/domain/schedule/moment';
import { formatList } from '../../../libs/localization/formats';
import { setAlert } from '../../../libs/redux/reminders/choices';
import { selectAlertWishes } from '../../../libs/redux/reminders/selectors';
import { describeLead } from './describeLead';

/** `time` is today's, which a moment such as candle lighting may not have. */
export function AlertRow({ id, time }: { id: MomentId; time?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lead = useAppSelector(state => leadOf(selectAlertWishes(state).alerts[id]));
  const [choosing, setChoosing] = useState(false);
  const name = t(`traditions.moments.${id}.name`);

  return (
    <>
      <ListRow
        {...PRAYER_BADGES[id]}
        title={name}
        description={formatList([time, describeLead(lead)], 'dot')}
        accessibilityLabel={formatList([name, time, describeLead(lead)], 'comma')}
        trailing={
          lead === null ? (
            <Icon name="bell-off-outline" tone="muted" />
          ) : (
            <Icon name="bell-ring" tone="accent" />
          )
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={name}
          options={[null, ...LEAD_MINUTES].map(value => ({ value, label: describeLead(value) }))}
          value={lead}
          onChoose={minutes => dispatch(setAlert(id, minutes))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
