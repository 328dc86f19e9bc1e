import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useFormatTime } from '../../../libs/core/useFormatTime';
import { scheduleOf } from '../../../libs/domain/schedule';
import { isByCustom } from '../../../libs/domain/schedule/customaryHours';
import { MOMENTS } from '../../../libs/domain/schedule/moment';
import { placeName } from '../../../libs/localization/places';
import { selectAlertWishes } from '../../../libs/redux/reminders/selectors';
import { selectPlace } from '../../../libs/redux/times/place';
import { selectDateAtPlace } from '../../../libs/redux/times/schedule';
import { AlertRow } from './AlertRow';

/** A group for each schedule whose alerts ring, which is nearly always one. */
export function AlertGroups() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formatTime = useFormatTime();
  const { schedules, circumstances } = useAppSelector(selectAlertWishes);
  const place = useAppSelector(selectPlace);
  const date = useAppSelector(selectDateAtPlace);
  if (!place || !circumstances) {
    return (
      <RowGroup>
        <ListRow
          icon="sun-clock"
          hue="amber"
          title={t('reminders.alerts.title')}
          description={t('reminders.alerts.needPlace')}
          onPress={() => navigate('Location')}
        />
      </RowGroup>
    );
  }
  return schedules.map(schedule => {
    const today = scheduleOf(schedule)(date, circumstances);
    const names = { place: placeName(place), tradition: t(`common.traditions.${schedule}`) };
    return (
      <RowGroup
        key={schedule}
        title={t(
          schedules.length > 1 ? 'reminders.alerts.titleOf' : 'reminders.alerts.title',
          names,
        )}
        footnote={t(
          isByCustom(schedule) ? 'reminders.alerts.customHint' : 'reminders.alerts.hint',
          names,
        )}
      >
        {MOMENTS[schedule].map(id => {
          const moment = today.find(one => one.id === id);
          return (
            <AlertRow key={id} id={id} time={moment && formatTime(moment.at, place.timeZone)} />
          );
        })}
      </RowGroup>
    );
  });
}
