import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Row, RowGroup, SwitchRow } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { MAX_MINUTES } from '../../../../libs/domain/pray/timer';
import { sittingChanged } from '../../../../libs/redux/pray/praySlice';
import { selectMinutes, selectWithBell, switchBell } from '../../../../libs/redux/pray/timer';
import { NumberSheet } from '../NumberSheet';

const USUAL_MINUTES = [1, 3, 5, 10, 20, 30];

export function TimerChoices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typing, setTyping] = useState(false);
  const chosen = useAppSelector(selectMinutes);
  const withBell = useAppSelector(selectWithBell);
  const choose = (minutes: number) => dispatch(sittingChanged({ minutes }));
  return (
    <>
      <Row wrap centered role="radiogroup" aria-label={t('pray.timer.length')}>
        {[...new Set([...USUAL_MINUTES, chosen])].map(minutes => (
          <Chip
            key={minutes}
            label={t('pray.timer.short', { count: minutes })}
            selected={minutes === chosen}
            onPress={() => choose(minutes)}
          />
        ))}
        <Button
          compact
          kind="quiet"
          label={t('pray.timer.other')}
          accessibilityLabel={t('pray.timer.otherTitle')}
          onPress={() => setTyping(true)}
        />
      </Row>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          hue="amber"
          title={t('pray.timer.bell')}
          description={t('pray.timer.bellNote')}
          value={withBell}
          onChange={on => dispatch(switchBell(on))}
        />
      </RowGroup>
      {typing && (
        <NumberSheet
          onClose={() => setTyping(false)}
          title={t('pray.timer.otherTitle')}
          label={t('pray.timer.otherField')}
          value={chosen}
          max={MAX_MINUTES}
          onSave={choose}
        />
      )}
    </>
  );
}
