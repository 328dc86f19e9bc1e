import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectCalculation } from '../../../../libs/redux/times/schedule';

export function MethodRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { method } = useAppSelector(selectCalculation);
  return (
    <ListRow
      icon="sun-clock"
      hue="amber"
      title={t('times.calculation.row')}
      description={t(`times.calculation.methods.${method}.name`)}
      onPress={() => navigate('Calculation')}
    />
  );
}
