import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Card, Touchable, usePagePadding } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { beadsIn, placeAfter } from '../../../../libs/domain/pray/beads';
import { mysteriesOn } from '../../../../libs/domain/pray/mysteries';
import type { Run } from '../../../../libs/domain/pray/strands';
import { formatList, formatNumber } from '../../../../libs/localization/formats';
import {
  countBead,
  selectCount,
  selectRound,
  selectRoundDate,
} from '../../../../libs/redux/pray/beads';
import { selectStrand } from '../../../../libs/redux/pray/choices';
import { Ring, RingFigure } from '../Ring';
import { BeadString, MOST_BEADS_DRAWN } from './BeadString';
import { BeadWords } from './BeadWords';

/** The words that stay the same from one bead of a run to the next. */
function useRunWords({ prayer, decade, beads }: Run, rounds: number) {
  const { t } = useTranslation();
  const rosaryDate = useAppSelector(
    state => selectStrand(state) === 'rosary' && selectRoundDate(state),
  );
  return useMemo(
    () => ({
      mystery: rosaryDate
        ? t(
            `pray.mysteries.${mysteriesOn(rosaryDate)}.${decade ? (`decade${decade}` as const) : 'name'}`,
          )
        : undefined,
      name: prayer && t(`pray.prayers.${prayer}.name`),
      prayer: prayer && t(`pray.prayers.${prayer}.words`),
      outOf: t('pray.beads.outOf', { total: beads }),
      rounds: rounds > 0 && t('pray.beads.rounds', { count: rounds }),
      hint: t('pray.beads.hint'),
      action: t('pray.beads.tap'),
    }),
    [t, rosaryDate, prayer, decade, beads, rounds],
  );
}

/** One button that fills the screen below the toolbar, so that it can be found with eyes shut. */
export const BeadPad = memo(() => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const padding = usePagePadding();
  const round = useAppSelector(selectRound);
  const { run, inRun, inRound, rounds } = placeAfter(round, useAppSelector(selectCount));
  const words = useRunWords(run, rounds);
  const total = beadsIn(round);
  const justCompleted = rounds > 0 && inRound === 0;
  const saidOnce = !!run.prayer && run.beads === 1;
  const progress = t('pray.beads.progress', { count: inRun, total: run.beads });
  useAnnouncement(formatList([justCompleted && words.rounds, words.mystery, words.name], 'comma'));
  return (
    // It scrolls only if the words overflow, so that a finger which slides still counts.
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
      <Touchable
        label={formatList([progress, words.name, words.rounds, words.action], 'comma')}
        accessibilityHint={words.prayer}
        android_disableSound
        onPress={() => dispatch(countBead)}
        // A press ends only when the last finger lifts, and quick taps with two fingers overlap.
        onTouchEnd={({ nativeEvent }) => nativeEvent.touches.length > 0 && dispatch(countBead)}
        style={[styles.grow, padding, styles.pad]}
      >
        <Card style={[styles.grow, styles.card, !run.prayer && styles.wordless]}>
          <AppText variant="label" tone={words.rounds ? 'accent' : 'muted'} centered>
            {words.rounds || words.hint}
          </AppText>
          <Ring
            progress={justCompleted ? 1 : inRun / run.beads}
            around={
              total <= MOST_BEADS_DRAWN && (
                <BeadString round={round} counted={justCompleted ? total : inRound} />
              )
            }
          >
            <RingFigure long={saidOnce}>
              {saidOnce ? t('pray.beads.once') : formatNumber(inRun)}
            </RingFigure>
            {!saidOnce && (
              <AppText tone="muted" maxFontSizeMultiplier={1.3}>
                {words.outOf}
              </AppText>
            )}
          </Ring>
          {run.prayer && <BeadWords prayer={run.prayer} mystery={words.mystery} />}
          {justCompleted && (
            <AppText variant="label" tone="accent" centered>
              {t('pray.beads.goOn')}
            </AppText>
          )}
        </Card>
      </Touchable>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  pad: { paddingTop: space.sm },
  // A touch would be lost if it began on words that the last bead replaced.
  card: { pointerEvents: 'none', userSelect: 'none' },
  wordless: { justifyContent: 'center' },
});
