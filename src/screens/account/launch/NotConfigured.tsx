import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, PromptCard } from '../../../../libs/components';

/** Shown in place of the app by a build that lacks its settings. */
export function NotConfigured({ missing }: { missing: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <PromptCard
        icon="cog-off-outline"
        title={t('common.notConfigured.title')}
        body={t('common.notConfigured.body')}
      >
        <AppText variant="label" centered selectable>
          {missing.join('\n')}
        </AppText>
      </PromptCard>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
}));
