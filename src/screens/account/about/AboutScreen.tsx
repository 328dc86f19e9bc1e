import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import app from '../../../../app.json';
import { AppText, Column, Flame, ListRow, RowGroup, Screen } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch } from '../../../../libs/core/store';
import { notify } from '../../../../libs/redux/core/notices';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { contactEmail } = useServices();
  const writeToUs = () =>
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      dispatch(
        notify({ text: 'settings.about.noMailApp', values: { contactEmail }, tone: 'error' }),
      ),
    );
  return (
    <Screen>
      <Column gap="xs" centered>
        <Flame size={64} />
        <AppText variant="prompt">{t('common.appName')}</AppText>
        <AppText variant="caption" tone="muted">
          {t('settings.about.version', { version: app.expo.version })}
        </AppText>
      </Column>
      <RowGroup>
        <ListRow
          icon="email"
          hue="blue"
          title={t('settings.about.contact')}
          description={contactEmail}
          onPress={writeToUs}
        />
        <ListRow
          icon="shield-lock"
          hue="teal"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="text-box"
          hue="violet"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
      </RowGroup>
      <RowGroup title={t('settings.about.creditsTitle')}>
        {t('settings.about.credits', { returnObjects: true }).map(credit => (
          <ListRow key={credit.title} {...credit} />
        ))}
        <ListRow {...t('language.credit', { returnObjects: true })} />
      </RowGroup>
    </Screen>
  );
}
