import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { formatList } from '../../../libs/localization/formats';
import { selectDrafts, selectSummary } from '../../../libs/redux/journal/selectors';

export function JournalRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { count } = useAppSelector(selectSummary);
  const drafts = useAppSelector(state => selectDrafts(state).length);
  const contents = [
    (count > 0 || drafts === 0) && t('journal.count', { count }),
    drafts > 0 && t('journal.drafts', { count: drafts }),
  ];
  return (
    <RowGroup>
      <ListRow
        icon="notebook-outline"
        hue="amber"
        title={t('journal.title')}
        description={formatList(contents, 'dot')}
        onPress={() => navigate('Journal')}
      />
    </RowGroup>
  );
}
