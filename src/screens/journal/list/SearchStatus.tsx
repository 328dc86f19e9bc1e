import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, InlineError, PromptCard } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { liveWholeJournal } from '../../../../libs/redux/journal/queries';
import {
  selectJournal,
  selectLoaded,
  selectSummary,
} from '../../../../libs/redux/journal/selectors';
import { Progress } from '../../shared/Progress';

/** Reads the rest of the journal for as long as it is shown. */
function SearchProgress() {
  const { t } = useTranslation();
  const { status, refresh } = useLive(liveWholeJournal);
  const done = useAppSelector(selectJournal).length;
  const total = useAppSelector(selectSummary).count;
  return (
    <Column gap="sm">
      <Progress
        label={t('journal.list.searched', { done, count: total })}
        done={done}
        total={total}
      />
      {status === 'offline' && (
        <AppText variant="caption" tone="muted" centered>
          {t('journal.list.searchOffline')}
        </AppText>
      )}
      {status === 'failed' && (
        <>
          <InlineError message={t('journal.list.searchFailed')} />
          <Button kind="secondary" label={t('common.tryAgain')} onPress={refresh} />
        </>
      )}
    </Column>
  );
}

export function SearchStatus({ found }: { found: number }) {
  const { t } = useTranslation();
  if (!useAppSelector(state => selectLoaded(state).complete)) {
    return <SearchProgress />;
  }
  return found > 0 ? (
    <AppText role="status" variant="caption" tone="muted" centered>
      {t('journal.list.found', { count: found })}
    </AppText>
  ) : (
    <PromptCard
      icon="magnify"
      title={t('journal.list.noMatchTitle')}
      body={t('journal.list.noMatchBody')}
    />
  );
}
