import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  HeroCard,
  HeroFigure,
  PRAYER_BADGES,
  Row,
  type IconName,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import type { LocalDate } from '../../../../libs/domain/localDate';
import {
  formatCountdown,
  formatDate,
  formatHijriDate,
} from '../../../../libs/localization/formats';
import { useNextPrayer } from './useNextPrayer';

/** The only part of the screen that re-renders each second. */
function Countdown({ to, icon, label }: { to: number; icon: IconName; label: string }) {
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
  const seconds = Math.max(0, Math.ceil((to - offset - clock.now()) / 1000));
  return <HeroFigure icon={icon} label={label} figure={formatCountdown(seconds)} />;
}

export function CountdownHero({ date }: { date: LocalDate }) {
  const next = useNextPrayer();
  return (
    <HeroCard>
      {next && <Countdown to={next.at} icon={PRAYER_BADGES[next.prayer].icon} label={next.label} />}
      <Row wrap style={styles.dates}>
        <AppText variant="caption" tone="onAccent">
          {formatDate(date, 'weekdayDayMonth')}
        </AppText>
        <AppText variant="label" tone="onAccent">
          {formatHijriDate(date)}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ dates: { justifyContent: 'space-between', rowGap: 0 } });
