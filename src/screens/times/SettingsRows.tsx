import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { selectPlace } from '../../../libs/redux/times/place';
import {
  changePrayerSettings,
  prayerSettingsLane,
  selectPrayerSettings,
} from '../../../libs/redux/times/settings';

export function LocationRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const place = useAppSelector(selectPlace);
  return (
    <ListRow
      icon="map-marker"
      hue="blue"
      title={t('times.place.title')}
      description={place?.name ?? t('times.place.none')}
      onPress={() => navigate('Location')}
    />
  );
}

export function ShowOnTodaySwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectPrayerSettings);
  const pending = useAppSelector(state =>
    prayerSettingsLane.selectIsPending(state, changes => 'showOnToday' in changes),
  );
  return (
    <SwitchRow
      icon="mosque"
      hue="night"
      title={t('times.settings.showOnToday')}
      description={t('times.settings.showOnTodayHint')}
      pending={pending}
      value={settings.showOnToday}
      onChange={showOnToday => dispatch(changePrayerSettings({ showOnToday }))}
    />
  );
}
