import { useTranslation } from 'react-i18next';
import { AppText, Card, Screen } from '../../../../libs/components';

function LegalPage({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation();
  return (
    <Screen>
      {t(`legal.${page}.sections`, { returnObjects: true }).map(({ title, body }) => (
        <Card key={title}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

export const PrivacyScreen = () => <LegalPage page="privacy" />;

export const TermsScreen = () => <LegalPage page="terms" />;
