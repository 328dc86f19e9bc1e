import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { formatList } from '../../../../libs/localization/formats';
import { selectCalculation } from '../../../../libs/redux/times/schedule';
import { formatOffsets } from './formatOffsets';

export function MethodRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { method, asr, offsets } = useAppSelector(selectCalculation);
  const choices = [
    t(`times.calculation.methods.${method}.name`),
    t(`times.calculation.schools.${asr}.short`),
    formatOffsets(offsets),
  ];
  return (
    <ListRow
      icon="sun-clock"
      hue="amber"
      title={t('times.calculation.row')}
      description={formatList(choices, 'dot')}
      onPress={() => navigate('Calculation')}
    />
  );
}
