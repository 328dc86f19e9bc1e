import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, InlineError, Sheet } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { asEditOf, asNewReflection, type Draft } from '../../../../libs/domain/journal/draft';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { Tag } from '../Tag';

interface Props {
  draft: Draft;
  newer: Reflection;
  onSave(chosen: Draft): void;
  onClose(): void;
}

/** What Save asks when the reflection was changed elsewhere after this draft began. */
export function EditConflictSheet({ draft, newer, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const [warned, setWarned] = useState(false);
  const replacement = asEditOf(draft, newer);
  const losesPhoto = newer.photoKey !== null && replacement.photoKey !== newer.photoKey;
  function choose(chosen: Draft) {
    onClose();
    onSave(chosen);
  }
  return (
    <Sheet title={t('journal.editor.clashTitle')} onClose={onClose}>
      <AppText tone="muted">{t('journal.editor.clashChoice')}</AppText>
      <Button
        label={t('journal.editor.keepBoth')}
        onPress={() => choose(asNewReflection(draft, newId()))}
      />
      <AppText variant="section" tone="muted" role="heading">
        {t('journal.editor.newer')}
      </AppText>
      <AppText selectable>{newer.text}</AppText>
      {newer.photoKey && <Tag icon="image-outline" label={t('journal.card.photo')} />}
      {warned ? (
        <>
          <InlineError
            message={t(losesPhoto ? 'journal.editor.losesPhoto' : 'journal.editor.losesWords')}
          />
          <Button
            kind="danger"
            label={t('journal.editor.replaceConfirm')}
            onPress={() => choose(replacement)}
          />
          <Button kind="quiet" label={t('common.cancel')} onPress={() => setWarned(false)} />
        </>
      ) : (
        <Button
          kind="quietDanger"
          label={t('journal.editor.replace')}
          onPress={() => setWarned(true)}
        />
      )}
    </Sheet>
  );
}
