import { useTranslation } from 'react-i18next';
import { Button } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import {
  clearTimer,
  pauseTimer,
  resumeTimer,
  selectTimer,
  startTimer,
} from '../../../../libs/redux/pray/timer';
import { PageBody, PageButtons } from '../layout';
import { useFinish } from '../useFinish';
import { AlarmBanner } from './AlarmBanner';
import { TimerChoices } from './TimerChoices';
import { TimerFace } from './TimerFace';

export function TimerPage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const finish = useFinish();
  const phase = useAppSelector(selectTimer)?.phase ?? 'unset';
  const mainButton = {
    unset: { label: t('pray.timer.start'), onPress: () => dispatch(startTimer) },
    running: { label: t('pray.timer.pause'), onPress: () => dispatch(pauseTimer) },
    paused: { label: t('pray.timer.resume'), onPress: () => dispatch(resumeTimer) },
    ended: { label: t('pray.toRing'), onPress: finish },
  }[phase];
  return (
    <>
      <PageBody key={String(phase === 'unset')}>
        {phase === 'running' && <AlarmBanner />}
        <TimerFace />
        {phase === 'unset' && <TimerChoices />}
      </PageBody>
      <PageButtons>
        {(phase === 'paused' || phase === 'ended') && (
          <Button
            kind="secondary"
            label={t('pray.startOver')}
            onPress={() => dispatch(clearTimer)}
          />
        )}
        <Button kind={phase === 'running' ? 'secondary' : 'primary'} {...mainButton} />
      </PageButtons>
    </>
  );
}
