import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { formatList } from '../../../libs/localization/formats';
import { selectRestChoices } from '../../../libs/redux/rest/selectors';
import { useWeekdays } from './useWeekdays';

export function RestDaysRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { describe } = useWeekdays();
  const { pause, weekdays, sabbath } = useAppSelector(selectRestChoices);
  const parts = [
    pause && t('rest.pause.paused'),
    describe(weekdays),
    sabbath && t('rest.sabbath.title'),
  ];
  return (
    <ListRow
      icon="pause"
      hue="blue"
      title={t('rest.title')}
      description={formatList(parts, 'dot') || t('rest.description')}
      onPress={() => navigate('RestDays')}
    />
  );
}
