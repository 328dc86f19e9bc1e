import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { beadsIn } from '../../../../libs/domain/pray/beads';
import { formatNumber } from '../../../../libs/localization/formats';
import { selectBeadPlace, selectRound } from '../../../../libs/redux/pray/beads';
import { Ring, RingArc, RingFigure } from '../Ring';
import { BeadString, MOST_BEADS_DRAWN } from './BeadString';
import { BeadWords } from './BeadWords';
import { useRun } from './useRun';

const RADIUS = 74;

// These two read the count themselves, so that a tap does not render the rest of the card.
function CountedBeads() {
  const round = useAppSelector(selectRound);
  const { run, inRun, inRound, betweenRounds } = useAppSelector(selectBeadPlace);
  const total = beadsIn(round);
  return (
    <>
      {total <= MOST_BEADS_DRAWN && (
        <BeadString round={round} counted={betweenRounds ? total : inRound} />
      )}
      <RingArc radius={RADIUS} progress={betweenRounds ? 1 : inRun / run.beads} />
    </>
  );
}

function Count() {
  const { inRun } = useAppSelector(selectBeadPlace);
  return <RingFigure>{formatNumber(inRun)}</RingFigure>;
}

function RingCenter() {
  const { t } = useTranslation();
  const { prayer, beads, betweenRounds } = useRun();
  if (betweenRounds) {
    return <Icon name="check" size={64} tone="accent" />;
  }
  return prayer && beads === 1 ? (
    <RingFigure long>{t('pray.beads.once')}</RingFigure>
  ) : (
    <>
      <Count />
      <AppText tone="muted" maxFontSizeMultiplier={1.3}>
        {t('pray.beads.outOf', { total: beads })}
      </AppText>
    </>
  );
}

export function BeadCard() {
  const { t } = useTranslation();
  const { prayer, mystery, roundsComplete, betweenRounds } = useRun();
  return (
    <Card style={[styles.card, !prayer && styles.wordless]}>
      <AppText variant="label" tone={roundsComplete ? 'accent' : 'muted'} centered>
        {roundsComplete || t('pray.beads.hint')}
      </AppText>
      <Ring radius={RADIUS} drawing={<CountedBeads />}>
        <RingCenter />
      </Ring>
      {betweenRounds && (
        <AppText variant="label" centered>
          {t('pray.beads.goOn')}
        </AppText>
      )}
      {prayer && <BeadWords prayer={prayer} mystery={mystery} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // It takes no touches, because one that began on words which the last bead replaced would be lost.
  card: { flexGrow: 1, pointerEvents: 'none', userSelect: 'none' },
  wordless: { justifyContent: 'center' },
});
