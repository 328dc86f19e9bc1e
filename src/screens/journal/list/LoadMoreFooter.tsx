import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, InlineError } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectOnline } from '../../../../libs/redux/core/statusSlice';
import { selectJournal, selectSummary } from '../../../../libs/redux/journal/selectors';

interface Props {
  searching: boolean;
  busy: boolean;
  error: string | null;
  onPress(): void;
}

export function LoadMoreFooter({ searching, busy, error, onPress }: Props) {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const count = useAppSelector(selectJournal).length;
  const total = useAppSelector(selectSummary).count;
  return (
    <Column gap="md">
      {searching && (
        <AppText variant="caption" tone="muted" centered>
          {t('journal.list.searched', { count, total })}
        </AppText>
      )}
      {online ? (
        <>
          <InlineError message={error} />
          <Button
            kind="secondary"
            label={t(searching ? 'journal.list.searchOlder' : 'journal.list.showOlder')}
            busy={busy}
            onPress={onPress}
          />
        </>
      ) : (
        <AppText variant="caption" tone="muted" centered>
          {t('journal.list.olderOffline')}
        </AppText>
      )}
    </Column>
  );
}
