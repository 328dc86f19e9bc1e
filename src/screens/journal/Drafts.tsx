import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  Row,
  TintedIcon,
} from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { isNewReflection, type Draft } from '../../../libs/domain/journal/draft';
import { excerptOf } from '../../../libs/domain/journal/search';
import type { LocalDate } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { draftsDiscarded } from '../../../libs/redux/journal/draftsSlice';
import { selectDrafts } from '../../../libs/redux/journal/selectors';
import { useOpenEditor } from './editor/useOpenEditor';
import { Tag } from './Tag';

interface Props {
  draft: Draft;
  dated: boolean;
  terms?: string[];
}

export function DraftCard({ draft, dated, terms = [] }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editor = useOpenEditor();
  const [discarding, setDiscarding] = useState(false);
  const text = excerptOf(draft, terms).trim();
  return (
    <Card>
      <Row>
        <TintedIcon icon="file-edit-outline" />
        <Column fill>
          <AppText variant="heading" role="heading">
            {t(isNewReflection(draft) ? 'journal.draft.new' : 'journal.draft.edit')}
          </AppText>
          {dated && (
            <AppText variant="caption" tone="muted">
              {formatDate(draft.localDate, 'dayMonthYear')}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('journal.draft.discard')}
          onPress={() => setDiscarding(true)}
        />
      </Row>
      {draft.returned && (
        <AppText variant="caption" tone="warning">
          {t(`journal.draft.returned.${draft.returned}`)}
        </AppText>
      )}
      {text !== '' && <AppText numberOfLines={3}>{text}</AppText>}
      {draft.photoKey && <Tag icon="image-outline" label={t('journal.card.photo')} />}
      <Button
        compact
        kind="secondary"
        label={t('journal.draft.continue')}
        onPress={() => editor.resume(draft)}
      />
      {discarding && (
        <ConfirmSheet
          destructive
          title={t('journal.draft.discardTitle')}
          body={t('journal.draft.discardBody')}
          confirmLabel={t('journal.draft.discardConfirm')}
          onConfirm={() => dispatch(draftsDiscarded([draft]))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

/** One date's drafts, or all. They are selected here, so that typing in the editor does not re-render the parent. */
export function Drafts({ date }: { date?: LocalDate }) {
  return useAppSelector(selectDrafts)
    .filter(draft => !date || draft.localDate === date)
    .map(draft => <DraftCard key={draft.id} draft={draft} dated={!date} />);
}
