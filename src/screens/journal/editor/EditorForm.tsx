import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';
import { space } from '../../../../libs/common/metrics';
import { Column, InlineError, Row } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { isNewReflection, type Draft } from '../../../../libs/domain/journal/draft';
import { reflectionTextSchema } from '../../../../libs/domain/journal/reflection';
import { hasSeen } from '../../../../libs/domain/journal/revisions';
import { hasSlur } from '../../../../libs/domain/slurs';
import type { TextKey } from '../../../../libs/localization';
import { draftChanged, draftKeptPrivate } from '../../../../libs/redux/journal/draftsSlice';
import { selectReflection, selectReflectionsLeft } from '../../../../libs/redux/journal/selectors';
import { saveDraft } from '../../../../libs/redux/journal/writing';
import { useLiveDay } from '../day/useLiveDay';
import { HeaderButton } from '../HeaderButton';
import { Tag } from '../Tag';
import { CharacterCounter } from './CharacterCounter';
import { EditConflictSheet } from './EditConflictSheet';
import { AttachedPhoto, PhotoButtons } from './PhotoField';
import { AudienceNote, ShareSwitch } from './ShareSwitch';
import { useLibraryPhoto } from './useAttachPhoto';
import { WritingPage } from './WritingPage';

const resolver = standardSchemaResolver(v.object({ text: reflectionTextSchema }));

export function EditorForm({ draft }: { draft: Draft }) {
  const { id } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const saved = useAppSelector(state => selectReflection(state, draft.reflectionId));
  const isFull = useAppSelector(selectReflectionsLeft) === 0;
  const library = useLibraryPhoto(id);
  useLiveDay(draft.localDate);

  const { control, handleSubmit, setError, clearErrors } = useForm({
    resolver,
    defaultValues: { text: draft.text },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const invalid = fieldState.error?.message as TextKey | undefined;
  useEffect(() => clearErrors(), [clearErrors, draft.shared]);
  function write(text: string) {
    field.onChange(text);
    dispatch(draftChanged({ id, text }));
  }

  const seen = draft.basedOn.concat(draft.savedAs ?? []);
  const newer = saved && !hasSeen(seen, saved.revisions) ? saved : undefined;
  const [choosing, setChoosing] = useState(false);
  // If another device made it private, resolving the conflict must not share it again.
  useEffect(() => {
    if (newer?.shared === false) {
      dispatch(draftKeptPrivate(id));
    }
  }, [dispatch, id, newer?.shared]);

  function save(chosen: Draft) {
    // A second tap can land while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    if (chosen.shared && hasSlur(chosen.text)) {
      setError('text', { message: 'journal.invalid.slur' });
      setChoosing(false);
    } else if (newer && chosen === draft) {
      setChoosing(true);
    } else if (isFull && isNewReflection(chosen)) {
      navigation.navigate('Paywall', { benefit: 'reflections' });
    } else {
      dispatch(saveDraft(chosen));
      navigation.goBack();
    }
  }

  return (
    <>
      <HeaderButton
        label={t('common.save')}
        disabled={library.busy}
        onPress={handleSubmit(() => save(draft))}
      />
      <WritingPage
        date={draft.localDate}
        value={field.value}
        onChangeText={write}
        autoFocus={!draft.touched && isNewReflection(draft)}
      >
        <InlineError message={invalid && t(invalid)} />
        <CharacterCounter text={draft.text} />
        {newer && <Tag icon="devices" tone="warning" label={t('journal.editor.clashNote')} />}
        {library.busy && <Tag icon="image-sync-outline" label={t('journal.photo.adding')} />}
        <InlineError message={library.error} />
        <AttachedPhoto draft={draft} />
        {draft.shared && <AudienceNote />}
      </WritingPage>
      <Row style={[styles.tools, { marginBottom: insets.bottom }]}>
        <PhotoButtons draftId={id} library={library} />
        <Column fill style={styles.share}>
          <ShareSwitch draft={draft} saved={saved} />
        </Column>
      </Row>
      {newer && choosing && (
        <EditConflictSheet
          draft={draft}
          newer={newer}
          onSave={save}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingStart: space.lg },
  share: { maxWidth: 210, marginStart: 'auto' },
});
