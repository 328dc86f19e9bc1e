import { useTranslation } from 'react-i18next';
import { Button, Loadable, PromptCard, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { liveFirstPage, liveSummary } from '../../../../libs/redux/journal/queries';
import { selectJournalKnown, selectSummary } from '../../../../libs/redux/journal/selectors';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { Drafts } from '../Drafts';
import { useOpenEditor } from '../editor/useOpenEditor';
import { HeaderButton } from '../HeaderButton';
import { JournalList } from './JournalList';

export function JournalScreen() {
  const { t } = useTranslation();
  const editor = useOpenEditor();
  const today = useAppSelector(selectToday);
  const known = useAppSelector(selectJournalKnown);
  const { count } = useAppSelector(selectSummary);
  const live = useLive(known ? liveSummary : liveFirstPage);

  if (count > 0) {
    return (
      <>
        <HeaderButton
          label={t('journal.list.add')}
          accessibilityLabel={t('journal.add')}
          onPress={() => editor.add(today)}
        />
        <JournalList live={live} />
      </>
    );
  }
  return (
    <Screen live={live}>
      <Drafts />
      <Loadable state={live} saved={known}>
        <PromptCard
          icon="notebook-edit-outline"
          title={t('journal.list.emptyTitle')}
          body={t('journal.list.emptyBody')}
        >
          <Button label={t('journal.add')} onPress={() => editor.add(today)} />
        </PromptCard>
      </Loadable>
    </Screen>
  );
}
