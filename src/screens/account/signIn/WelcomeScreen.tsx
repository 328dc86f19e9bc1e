import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { radius, SHORT_PHONE, space } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { themedStyles } from '../../../../libs/common/theme';
import {
  AppText,
  Banner,
  Button,
  Column,
  Flame,
  InlineError,
  LegalLinks,
  Screen,
} from '../../../../libs/components';
import { useDeviceSelector } from '../../../../libs/core/deviceStore';
import { useServices } from '../../../../libs/core/services';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { LanguageButton } from '../settings/LanguageChoice';
import { RememberedEmails } from './RememberedEmails';
import { WelcomeInvitation } from './WelcomeInvitation';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { auth, apple, contactEmail } = useServices();
  const revocation = useDeviceSelector(state => state.revocation);
  const appleSignIn = useAttempt(auth.signInWithApple);
  const isShort = useWindowDimensions().height < SHORT_PHONE;
  const halo = [styles.halo, { padding: isShort ? space.sm : space.xl }];
  return (
    <Screen wash>
      <View style={styles.language}>
        <LanguageButton />
      </View>
      <Column gap="sm" centered style={styles.introduction}>
        <View style={halo}>
          <View style={halo}>
            <Flame size={isShort ? 48 : 88} />
          </View>
        </View>
        <AppText variant="hero" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText variant="heading" centered>
          {t('account.welcome.tagline')}
        </AppText>
        <AppText centered>{t('account.welcome.body')}</AppText>
      </Column>
      <Column gap="md">
        {revocation && (
          <Banner
            icon="information-outline"
            title={t(`account.revoked.${revocation}.title`)}
            body={t(`account.revoked.${revocation}.body`, { contactEmail })}
          />
        )}
        <WelcomeInvitation />
        <RememberedEmails />
        <InlineError message={appleSignIn.error} />
        <Button label={t('account.signUp')} onPress={() => navigation.navigate('SignUp')} />
        {apple.isSupported && (
          <Button
            kind="monochrome"
            icon="apple"
            label={t('account.welcome.apple')}
            onPress={appleSignIn.run}
            busy={appleSignIn.busy}
          />
        )}
        <Button
          kind="secondary"
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn', { email: '' })}
        />
        <LegalLinks />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  language: { alignSelf: 'flex-end', borderRadius: radius.round, backgroundColor: colors.card },
  introduction: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  halo: {
    borderRadius: radius.round,
    backgroundColor: withOpacity(colors.card, 0.5),
  },
}));
