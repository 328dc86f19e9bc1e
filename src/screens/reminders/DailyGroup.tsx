import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, SwitchRow } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import {
  EVERY_DAY,
  MOST_DAILY_TIMES,
  type DailyTime,
} from '../../../libs/domain/reminders/settings';
import { formatTimeOfDay } from '../../../libs/localization/formats';
import { setDailyTimes, switchDailyReminder } from '../../../libs/redux/reminders/choices';
import { selectDailyIsOn, selectDailyTimes } from '../../../libs/redux/reminders/selectors';
import { useWeekdays } from '../shared/useWeekdays';
import { DailyTimeSheet } from './DailyTimeSheet';

const NEW_TIME: DailyTime = { at: '12:00', weekdays: EVERY_DAY };

export function DailyGroup() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { describe } = useWeekdays();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectDailyIsOn);
  const times = useAppSelector(selectDailyTimes);
  /** An index into `times`. One past the end is a new time. */
  const [editing, setEditing] = useState<number | null>(null);

  function replace(index: number, ...replacement: DailyTime[]) {
    setEditing(null);
    dispatch(setDailyTimes([...times.slice(0, index), ...replacement, ...times.slice(index + 1)]));
  }

  return (
    <>
      <RowGroup footnote={t('reminders.dailyHint')}>
        <SwitchRow
          icon="candle"
          title={t('reminders.daily')}
          description={t('reminders.dailyDescription')}
          value={isOn}
          onChange={on => dispatch(switchDailyReminder(on))}
        />
        {isOn &&
          times.map(({ at, weekdays }, index) => (
            <ListRow
              key={index}
              title={formatTimeOfDay(at, clock.uses24Hours())}
              description={weekdays.length < 7 ? describe(weekdays) : t('reminders.times.everyDay')}
              onPress={() => setEditing(index)}
            />
          ))}
        {isOn && times.length < MOST_DAILY_TIMES && (
          <ListRow
            tone="accent"
            title={t('reminders.times.add')}
            trailing={<Icon name="plus" tone="accent" />}
            onPress={() => setEditing(times.length)}
          />
        )}
      </RowGroup>
      {editing !== null && (
        <DailyTimeSheet
          title={t(times[editing] ? 'reminders.times.change' : 'reminders.times.add')}
          initial={times[editing] ?? NEW_TIME}
          onSave={time => replace(editing, time)}
          onRemove={times[editing] && times.length > 1 ? () => replace(editing) : undefined}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
