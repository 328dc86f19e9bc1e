import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, PromptCard, Screen } from '../../libs/components';
import { useServices } from '../../libs/core/services';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <PromptCard
        icon="weather-windy"
        title={t('common.crashedTitle')}
        body={t('common.crashedBody')}
      >
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </PromptCard>
    </Screen>
  );
}

/** Keeps a crash to the screen that it happened on. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReports } = useServices();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={crashReports.report}>
      {children}
    </ErrorBoundary>
  );
}
