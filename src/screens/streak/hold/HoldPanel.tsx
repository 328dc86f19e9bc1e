import { useCallback, useDeferredValue, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText, Column } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { markToday } from '../../../../libs/redux/streak/holds';
import { selectPrayedToday } from '../../../../libs/redux/streak/selectors';
import { StreakFigure } from '../StreakFigure';
import { HoldHint } from './HoldHint';
import { HoldRing } from './HoldRing';

// The same elements on every render, so that the end of a hold draws only the ring and its title.
const FIGURE = <StreakFigure />;
const HINT = <HoldHint />;

/** The hold ring, the streak and their words. `children` appear once the day is marked. */
export function HoldPanel({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const done = useAppSelector(selectPrayedToday);
  const deferredDone = useDeferredValue(done);
  useAnnouncement(deferredDone ? t('today.hold.doneTitle') : null);
  const { height } = useWindowDimensions();
  const complete = useCallback(
    (heldForMs: number) => {
      dispatch(markToday(heldForMs));
    },
    [dispatch],
  );
  return (
    <Column gap="lg" centered>
      <HoldRing size={height < 700 ? 168 : 216} done={done} onComplete={complete} />
      <Column gap="xs" centered>
        {FIGURE}
        <AppText variant="button" centered>
          {t(done ? 'today.hold.doneTitle' : 'today.hold.title')}
        </AppText>
        {HINT}
      </Column>
      {deferredDone && children}
    </Column>
  );
}
