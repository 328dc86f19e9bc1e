import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button, IconButton, ListRow, Row, RowGroup } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import {
  LARGEST_OFFSET_MINUTES,
  NO_OFFSETS,
  PRAYERS,
  type Prayer,
} from '../../../../libs/domain/times/calculation';
import { formatList, formatNumber } from '../../../../libs/localization/formats';
import { selectHasOffsets, setOffsets } from '../../../../libs/redux/times/offsets';
import { selectCalculation, selectTimesToday } from '../../../../libs/redux/times/schedule';

function OffsetRow({ prayer }: { prayer: Prayer }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatTime = useFormatTime();
  const { offsets } = useAppSelector(selectCalculation);
  const day = useAppSelector(selectTimesToday);
  const name = t(`times.prayers.${prayer}`);
  const offset = offsets[prayer];
  const formatOffset = (minutes: number) =>
    t('times.calculation.offsets.minutes', { minutes: formatNumber(minutes, 'signed') });

  function moveTo(minutes: number) {
    dispatch(setOffsets({ [prayer]: minutes }));
    AccessibilityInfo.announceForAccessibility(formatOffset(minutes));
  }

  const details = [
    day && formatTime(day[prayer], day.timeZone),
    offset !== 0 && formatOffset(offset),
  ];
  return (
    <ListRow
      title={name}
      description={formatList(details, 'dot')}
      trailing={
        <Row>
          <IconButton
            tinted
            repeats
            icon="minus"
            label={t('times.calculation.offsets.earlier', { prayer: name })}
            disabled={offset <= -LARGEST_OFFSET_MINUTES}
            onPress={() => moveTo(offset - 1)}
          />
          <IconButton
            tinted
            repeats
            icon="plus"
            label={t('times.calculation.offsets.later', { prayer: name })}
            disabled={offset >= LARGEST_OFFSET_MINUTES}
            onPress={() => moveTo(offset + 1)}
          />
        </Row>
      }
    />
  );
}

export function OffsetsGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOffsets = useAppSelector(selectHasOffsets);
  return (
    <>
      <RowGroup
        title={t('times.calculation.offsets.title')}
        footnote={t('times.calculation.offsets.hint')}
      >
        {PRAYERS.map(prayer => (
          <OffsetRow key={prayer} prayer={prayer} />
        ))}
      </RowGroup>
      {hasOffsets && (
        <Button
          kind="quiet"
          label={t('times.calculation.offsets.reset')}
          onPress={() => dispatch(setOffsets(NO_OFFSETS))}
        />
      )}
    </>
  );
}
