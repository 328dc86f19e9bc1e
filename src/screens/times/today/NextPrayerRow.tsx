import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Column, IconButton, ListRow, PRAYER_BADGES, Row } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Tradition } from '../../../../libs/domain/member';
import { isByCustom } from '../../../../libs/domain/schedule/customaryHours';
import type { Moment } from '../../../../libs/domain/schedule/moment';
import { formatList } from '../../../../libs/localization/formats';
import { notify } from '../../../../libs/redux/core/notices';
import { selectMember } from '../../../../libs/redux/member/selectors';
import { selectTurnedDate } from '../../../../libs/redux/times/day';
import { changePrayerSettings } from '../../../../libs/redux/times/settings';
import { useMomentWords } from '../prayerTimes/useMomentWords';
import { useOwnDate } from '../prayerTimes/useOwnDate';

export function NextPrayerRow({ moment, schedule }: { moment: Moment; schedule: Tradition }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { prayer, label, mealLabel, wait, estimate } = useMomentWords(moment);
  const isOwn = useAppSelector(selectMember).tradition === schedule;
  const ownDate = useOwnDate(schedule)(useAppSelector(state => selectTurnedDate(state, schedule)));
  // Nobody needs telling whose prayer their own is, so the Hijri or Hebrew date takes that room.
  const kind =
    (isOwn && ownDate) || t(`traditions.kinds.${isByCustom(schedule) ? 'custom' : schedule}`);

  function hide() {
    dispatch(changePrayerSettings({ showOnToday: false }));
    dispatch(notify({ text: 'times.tile.hidden', tone: 'success' }));
  }

  return (
    <Row style={styles.row}>
      <Column fill>
        <ListRow
          {...PRAYER_BADGES[moment.id]}
          title={mealLabel ?? label}
          description={formatList([mealLabel && prayer, kind, wait, estimate], 'dot')}
          trailing={false}
          onPress={() => navigate(schedule === 'islam' ? 'PrayerTimes' : 'Hours')}
        />
      </Column>
      <IconButton icon="close" tone="muted" label={t('times.tile.hide')} onPress={hide} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, paddingEnd: space.xs } });
