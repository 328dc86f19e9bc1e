import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../libs/common/metrics';
import {
  Column,
  IconButton,
  ListRow,
  PRAYER_BADGES,
  Row,
  RowGroup,
} from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { MINUTE_MS } from '../../../libs/domain/localDate';
import { formatList } from '../../../libs/localization/formats';
import { notify } from '../../../libs/redux/core/notices';
import { selectNow } from '../../../libs/redux/core/statusSlice';
import { changePrayerSettings, selectPrayerSettings } from '../../../libs/redux/times/settings';
import { useNextPrayer } from './prayerTimes/useNextPrayer';

export function NextPrayerTile() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { showOnToday } = useAppSelector(selectPrayerSettings);
  const now = useAppSelector(selectNow);
  const next = useNextPrayer();
  if (!next || !showOnToday) {
    return null;
  }

  function hide() {
    dispatch(changePrayerSettings({ showOnToday: false }));
    dispatch(notify({ text: 'times.tile.hidden', tone: 'success' }));
  }

  const wait = Math.ceil((next.at - now) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(wait / 60), wait % 60];
  const details = [
    t('times.tile.label'),
    t(hours ? 'times.inHours' : 'times.inMinutes', { hours, minutes }),
    next.estimated && t('times.estimate.label'),
  ];
  return (
    <RowGroup>
      <Row style={styles.tile}>
        <Column fill>
          <ListRow
            {...PRAYER_BADGES[next.prayer]}
            title={next.label}
            description={formatList(details, 'dot')}
            trailing={false}
            onPress={() => navigate('PrayerTimes')}
          />
        </Column>
        <IconButton icon="close" tone="muted" label={t('times.tile.hide')} onPress={hide} />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ tile: { gap: 0, paddingEnd: space.xs } });
