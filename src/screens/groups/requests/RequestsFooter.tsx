import { useTranslation } from 'react-i18next';
import { Button, InlineError, PromptCard } from '../../../../libs/components';
import { errorText } from '../../../../libs/localization';
import type { OlderPages } from './useGroupRequests';

export function RequestsFooter({ empty, older }: { empty: boolean; older: OlderPages }) {
  const { t } = useTranslation();
  if (older.hasMore) {
    return (
      <>
        <InlineError
          message={
            older.error && !older.busy
              ? t(errorText(older.error, { timeout: 'errors.network' }))
              : null
          }
        />
        <Button kind="quiet" label={t('requests.older')} onPress={older.load} busy={older.busy} />
      </>
    );
  }
  return empty ? (
    <PromptCard
      icon="hand-heart-outline"
      title={t('requests.empty.group.title')}
      body={t('requests.empty.group.body')}
    />
  ) : null;
}
