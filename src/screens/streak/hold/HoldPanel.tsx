import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SHORT_PHONE } from '../../../../libs/common/metrics';
import { AppText, Column } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import { selectPrayedToday } from '../../../../libs/redux/streak/selectors';
import { StreakFigure } from '../StreakFigure';
import { HoldHint } from './HoldHint';
import { HoldRing } from './HoldRing';

/** The ring is already full when a hold ends, so this is all that has to be drawn at once. */
function HoldTitle() {
  const { t } = useTranslation();
  const done = useAppSelector(selectPrayedToday);
  useAnnouncement(useDeferredSelector(selectPrayedToday) ? t('today.hold.doneTitle') : null);
  return (
    <AppText variant="button" centered>
      {t(done ? 'today.hold.doneTitle' : 'today.hold.title')}
    </AppText>
  );
}

/** The hold ring, the streak and their words. */
export function HoldPanel() {
  const { height } = useWindowDimensions();
  return (
    <Column gap="lg" centered>
      <HoldRing size={height < SHORT_PHONE ? 168 : 216} />
      <Column gap="xs" centered>
        <StreakFigure />
        <HoldTitle />
        <HoldHint />
      </Column>
    </Column>
  );
}
