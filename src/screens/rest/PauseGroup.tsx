import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, ListRow, RowGroup } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { addDays } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectToday } from '../../../libs/redux/member/selectors';
import { pauseFor } from '../../../libs/redux/rest/changes';

const PAUSE_DAYS = [1, 3, 5, 7, 14];

export function PauseGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [choosing, setChoosing] = useState(false);
  const lengths = PAUSE_DAYS.map(count => ({
    value: count,
    label: t('rest.pause.days', { count }),
    description: t('rest.pause.backOn', {
      date: formatDate(addDays(today, count), 'weekdayDayMonth'),
    }),
  }));
  return (
    <>
      <RowGroup>
        <ListRow
          icon="pause"
          hue="blue"
          title={t('rest.pause.title')}
          description={t('rest.pause.description')}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {choosing && (
        <ChoiceSheet<number | null>
          title={t('rest.pause.howLong')}
          options={[...lengths, { value: null, label: t('rest.pause.open') }]}
          value={0}
          onChoose={days => dispatch(pauseFor(days))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
