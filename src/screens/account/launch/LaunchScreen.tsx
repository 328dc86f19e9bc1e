import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../../libs/common/theme';
import { Flame } from '../../../../libs/components';

/** Continues the native splash screen while stored data is read. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <Flame size={96} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
