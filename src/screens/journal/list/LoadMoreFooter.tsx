import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, InlineError } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectOnline } from '../../../../libs/redux/core/statusSlice';

interface Props {
  busy: boolean;
  error: string | null;
  run(): void;
}

export function LoadMoreFooter({ busy, error, run }: Props) {
  const { t } = useTranslation();
  return useAppSelector(selectOnline) ? (
    <Column gap="md">
      <InlineError message={error} />
      <Button kind="secondary" label={t('journal.list.showOlder')} busy={busy} onPress={run} />
    </Column>
  ) : (
    <AppText variant="caption" tone="muted" centered>
      {t('journal.list.olderOffline')}
    </AppText>
  );
}
