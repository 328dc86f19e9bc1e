import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { formatDate } from '../../../libs/localization/formats';
import { selectDrafts } from '../../../libs/redux/journal/selectors';
import { selectToday } from '../../../libs/redux/member/selectors';
import { useOpenEditor } from './editor/useOpenEditor';

/** Today's way back to the latest draft. Today is never locked, so it shows none of the words. */
export function InterruptedDraft() {
  const { t } = useTranslation();
  const editor = useOpenEditor();
  const today = useAppSelector(selectToday);
  const draft = useAppSelector(
    state => selectDrafts(state)[0],
    (a, b) => a?.id === b?.id,
  );
  if (!draft) {
    return null;
  }
  const date = formatDate(draft.localDate, 'dayMonth');
  return (
    <RowGroup>
      <ListRow
        icon="file-edit-outline"
        hue="amber"
        title={t('journal.draft.finish')}
        description={t(
          draft.localDate === today ? 'journal.draft.forToday' : 'journal.draft.forDate',
          { date },
        )}
        onPress={() => editor.resume(draft)}
      />
    </RowGroup>
  );
}
