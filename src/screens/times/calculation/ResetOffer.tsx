import { useTranslation } from 'react-i18next';
import { Button, OfferCard } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { NO_OFFSETS } from '../../../../libs/domain/times/calculation';
import { keepOffsets, selectResetOfferDue, setOffsets } from '../../../../libs/redux/times/offsets';
import { selectCalculation } from '../../../../libs/redux/times/schedule';
import { formatOffsets } from './formatOffsets';

/** After a move, offers to undo the adjustments that matched the mosque left behind. */
export function ResetOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(selectResetOfferDue);
  const { offsets } = useAppSelector(selectCalculation);
  return isDue ? (
    <OfferCard
      icon="sun-clock"
      title={t('times.resetOffer.title')}
      body={t('times.resetOffer.body', { offsets: formatOffsets(offsets) })}
    >
      <Button
        compact
        kind="secondary"
        label={t('times.resetOffer.reset')}
        onPress={() => dispatch(setOffsets(NO_OFFSETS))}
      />
      <Button
        compact
        kind="quiet"
        label={t('times.resetOffer.keep')}
        onPress={() => dispatch(keepOffsets())}
      />
    </OfferCard>
  ) : null;
}
