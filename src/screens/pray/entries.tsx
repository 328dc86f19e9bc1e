import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import type { GuideSummary } from '../../../libs/domain/content/guide';
import { loadGuide } from '../../../libs/redux/content/guides';
import { loadOnce } from '../../../libs/redux/core/liveQuery';
import { sittingChanged } from '../../../libs/redux/pray/praySlice';
import { selectTimer } from '../../../libs/redux/pray/timer';
import { selectFirstGuide } from './guide/selectors';

const ICON = 'dots-circle';

/** Saves a guide on the phone ahead of need, so that it can be stepped through offline. */
function FetchAhead({ guide }: { guide: GuideSummary }) {
  useLive(useMemo(() => loadOnce(loadGuide(guide.id)), [guide]));
  return null;
}

export function PrayNowButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const firstGuide = useAppSelector(selectFirstGuide);
  const dispatch = useAppDispatch();
  const isTiming = useAppSelector(state => selectTimer(state)?.phase === 'running');
  function open() {
    if (isTiming) {
      dispatch(sittingChanged({ way: 'timer' }));
    }
    navigate('PrayNow');
  }
  return (
    <>
      <Button
        compact
        kind="secondary"
        icon={isTiming ? 'timer-sand' : ICON}
        label={t(isTiming ? 'pray.timer.running' : 'pray.title')}
        onPress={open}
      />
      {firstGuide && <FetchAhead guide={firstGuide} />}
    </>
  );
}

export function PrayNowRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={ICON}
      hue="coral"
      title={t('pray.title')}
      description={t('pray.description')}
      onPress={() => navigate('PrayNow')}
    />
  );
}
