import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, HeroCard, HeroFigure, PRAYER_BADGES, Row } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import type { Tradition } from '../../../../libs/domain/member';
import type { Moment } from '../../../../libs/domain/schedule/moment';
import { formatCountdown, formatDate } from '../../../../libs/localization/formats';
import {
  selectNextMeal,
  selectNextMoment,
  selectTurnedDate,
} from '../../../../libs/redux/times/day';
import { selectDateAtPlace } from '../../../../libs/redux/times/schedule';
import { useMomentWords } from './useMomentWords';
import { useOwnDate } from './useOwnDate';

/** The only part of the screen that re-renders each second. */
function Countdown({ to }: { to: Moment }) {
  const { due, label, mealLabel } = useMomentWords(to);
  const { clock } = useServices();
  const onScreen = useOnScreen();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (onScreen) {
      // Fires on the next whole second, so that timer drift never skips one.
      const timer = setTimeout(tick, 1000 - (clock.now() % 1000));
      return () => clearTimeout(timer);
    }
  }, [clock, onScreen, ticks]);
  const offset = useAppSelector(state => state.clock.offset);
  const seconds = Math.max(0, Math.ceil((due - offset - clock.now()) / 1000));
  return (
    <HeroFigure
      icon={PRAYER_BADGES[to.id].icon}
      label={mealLabel ?? label}
      figure={formatCountdown(seconds)}
    />
  );
}

export function CountdownHero({ tradition }: { tradition: Tradition }) {
  const formatOwnDate = useOwnDate(tradition);
  const date = useAppSelector(selectDateAtPlace);
  const turnedDate = useAppSelector(state => selectTurnedDate(state, tradition));
  const next = useAppSelector(state => {
    const fast = tradition === 'islam' ? selectNextMeal(state) : undefined;
    // All through a day of fasting, the wait that matters is the one for iftar.
    return fast?.meal === 'iftar' ? fast : selectNextMoment(state, tradition);
  });
  return (
    <HeroCard>
      {next && <Countdown to={next} />}
      <Row wrap style={styles.dates}>
        <AppText variant="caption" tone="onAccent">
          {formatDate(date, 'weekdayDayMonth')}
        </AppText>
        <AppText variant="label" tone="onAccent">
          {formatOwnDate(turnedDate)}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ dates: { justifyContent: 'space-between', rowGap: 0 } });
