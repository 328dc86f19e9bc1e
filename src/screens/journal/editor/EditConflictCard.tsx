import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Row, TintedIcon } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch } from '../../../../libs/core/store';
import { asEditOf, asNewReflection, type Draft } from '../../../../libs/domain/journal/draft';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { draftKeptPrivate } from '../../../../libs/redux/journal/draftsSlice';
import { PhotoPreview } from '../photo/PhotoPreview';

interface Props {
  draft: Draft;
  saved: Reflection;
  disabled: boolean;
  onSave(chosen: Draft): void;
}

/** Replaces Save when the reflection was changed elsewhere after this draft began. */
export function EditConflictCard({ draft, saved, disabled, onSave }: Props) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const dispatch = useAppDispatch();
  // If another device made it private, resolving the conflict must not share it again.
  useEffect(() => {
    if (!saved.shared) {
      dispatch(draftKeptPrivate(draft.id));
    }
  }, [dispatch, draft.id, saved.shared]);
  return (
    <Card>
      <Row>
        <TintedIcon icon="devices" />
        <AppText variant="heading" role="heading">
          {t('journal.editor.clashTitle')}
        </AppText>
      </Row>
      <AppText tone="muted">{t('journal.editor.clashBody')}</AppText>
      <AppText variant="passage" selectable>
        {saved.text}
      </AppText>
      {saved.photoKey && saved.photoKey !== draft.photoKey && (
        <PhotoPreview key={saved.photoKey} reflectionId={saved.id} photoKey={saved.photoKey} />
      )}
      <Button
        label={t('journal.editor.keepBoth')}
        disabled={disabled}
        onPress={() => onSave(asNewReflection(draft, newId()))}
      />
      <Button
        kind="secondary"
        label={t('journal.editor.replace')}
        disabled={disabled}
        onPress={() => onSave(asEditOf(draft, saved))}
      />
    </Card>
  );
}
