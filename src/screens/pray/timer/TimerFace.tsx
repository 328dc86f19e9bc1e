import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import { timeLeft, type Timer } from '../../../../libs/domain/pray/timer';
import { formatList, formatNumber } from '../../../../libs/localization/formats';
import { selectMinutes, selectTimer } from '../../../../libs/redux/pray/timer';
import { Ring, RingArc, RingFigure } from '../Ring';

const RADIUS = 92;
const LOOK_EVERY_MS = 100;

/** Read from the clock, never counted down, so it cannot drift. It causes one render a second. */
function useSecondsLeft(timer: Timer | null) {
  const { clock } = useServices();
  const ticking = useOnScreen() && timer?.phase === 'running';
  const subscribe = useCallback(
    (look: () => void) => {
      const interval = ticking ? setInterval(look, LOOK_EVERY_MS) : undefined;
      return () => clearInterval(interval);
    },
    [ticking],
  );
  return useSyncExternalStore(
    subscribe,
    () => timer && Math.ceil(timeLeft(timer, clock.now()) / 1000),
  );
}

export function TimerFace() {
  const { t } = useTranslation();
  const timer = useAppSelector(selectTimer);
  const minutes = useAppSelector(selectMinutes);
  const seconds = useSecondsLeft(timer) ?? minutes * 60;
  const length = t('pray.timer.minutes', { count: minutes });
  const left = timer && seconds > 0 && t('pray.timer.left', { count: Math.ceil(seconds / 60) });
  const phase = timer && timer.phase !== 'running' ? t(`pray.timer.${timer.phase}`) : null;
  useAnnouncement(phase);
  return (
    <Card
      accessible
      role="timer"
      aria-label={formatList([phase, left || length], 'comma')}
      style={styles.card}
    >
      <Ring
        radius={RADIUS}
        drawing={<RingArc radius={RADIUS} progress={1 - seconds / (minutes * 60)} />}
      >
        {timer?.phase === 'ended' ? (
          <Icon name="timer-sand-complete" size={64} tone="accent" />
        ) : (
          <RingFigure long={minutes >= 100}>
            {t('pray.timer.clock', {
              minutes: formatNumber(Math.floor(seconds / 60)),
              seconds: formatNumber(seconds % 60).padStart(2, formatNumber(0)),
            })}
          </RingFigure>
        )}
      </Ring>
      {timer && (
        <AppText variant="prompt" tone={phase ? 'text' : 'muted'} centered>
          {phase ?? length}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
