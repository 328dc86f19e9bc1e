import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ListRow,
  PromptCard,
  RowGroup,
  Screen,
  TRADITION_BADGES,
} from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { Tradition } from '../../../../libs/domain/member';
import { branchesOf } from '../../../../libs/domain/times/branches';
import { selectCivilDate } from '../../../../libs/redux/times/day';
import { selectOwnTradition, selectYearAhead } from '../../../../libs/redux/times/holyDays';
import { PrayerSettingsPending } from '../../shared/PrayerSettingsPending';
import { ChoiceRow } from '../calculation/ChoiceRow';
import { BranchRow } from '../observance/BranchRow';
import { HijriRow } from '../observance/HijriRow';
import { useTraditionChoices } from '../observance/ScheduleRow';
import { HolyDayCard } from './HolyDayCard';

function YearAhead({ tradition }: { tradition: Tradition }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectCivilDate);
  const days = useAppSelector(state => selectYearAhead(state, tradition));
  return days.length > 0 ? (
    <Column gap="md" role="list">
      {days.map(day => (
        <HolyDayCard key={day.id + day.date} day={day} today={today} />
      ))}
    </Column>
  ) : (
    <PromptCard
      icon="calendar-blank"
      title={t('holyDays.none.title')}
      body={t('holyDays.none.body')}
    />
  );
}

/** It opens on the member's own year. Reading another tradition's does not change whose days Today shows. */
export function HolyDaysScreen() {
  const { t } = useTranslation();
  const choices = useTraditionChoices();
  const own = useAppSelector(selectOwnTradition);
  const [browsed, setBrowsed] = useState<Tradition | null>(null);
  const tradition = browsed ?? own;
  if (!tradition) {
    return (
      <Screen key="choose">
        <RowGroup title={t('holyDays.choose')}>
          {choices.map(({ value, label }) => (
            <ListRow
              key={value}
              {...TRADITION_BADGES[value]}
              title={label}
              onPress={() => setBrowsed(value)}
            />
          ))}
        </RowGroup>
      </Screen>
    );
  }
  return (
    <Screen>
      <RowGroup>
        <ChoiceRow
          {...TRADITION_BADGES[tradition]}
          title={t('holyDays.tradition')}
          options={choices}
          value={tradition}
          onChoose={next => setBrowsed(next)}
        />
        {branchesOf(tradition).length > 0 && <BranchRow tradition={tradition} />}
        {tradition === 'islam' && <HijriRow />}
      </RowGroup>
      <PrayerSettingsPending />
      <YearAhead tradition={tradition} />
    </Screen>
  );
}
