import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../libs/common/theme';
import { AppText, Column, Icon, Row } from '../../../libs/components';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { formatLabeled } from '../../../libs/localization/formats';
import { createSelector } from '../../../libs/redux/core/memoize';
import { selectRunAcrossRest } from '../../../libs/redux/rest/selectors';
import { selectHistoryKnown, selectStreak } from '../../../libs/redux/streak/selectors';

const selectFigures = createSelector(
  [selectHistoryKnown, selectStreak, selectRunAcrossRest],
  (known, streak, acrossRest) => (known ? { ...streak, acrossRest } : null),
);

function Figure({ children }: { children: string }) {
  return (
    <AppText variant="title" centered maxFontSizeMultiplier={1.3}>
      {children}
    </AppText>
  );
}

/** The streak in large type. A zero never leads: the total does, or a welcome. */
export function StreakFigure() {
  const { t } = useTranslation();
  const { colors, font } = useTheme();
  const figures = useDeferredSelector(selectFigures);
  if (!figures) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={{ height: font('title').lineHeight }}
      />
    );
  }
  const { current, total, acrossRest } = figures;
  const streak = formatLabeled(t('today.currentStreak'), t('common.days', { count: current }));
  const totalLeads = current === 0 && total > 0;
  return (
    <Column centered>
      {totalLeads && <Figure>{t('today.figure.total', { count: total })}</Figure>}
      <Column accessible role="group" aria-label={streak}>
        {totalLeads ? (
          <AppText variant="caption">{streak}</AppText>
        ) : (
          <Figure>
            {current > 0 ? t('today.figure.streak', { count: current }) : t('today.figure.first')}
          </Figure>
        )}
      </Column>
      {acrossRest > current && (
        <Row
          gap="xs"
          accessible
          role="group"
          aria-label={t('today.figure.acrossRestLabel', { count: acrossRest })}
        >
          <Icon name="lock-outline" size={14} />
          <AppText variant="caption">{t('today.figure.acrossRest', { count: acrossRest })}</AppText>
        </Row>
      )}
    </Column>
  );
}
