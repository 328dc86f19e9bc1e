import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import { AppText, Button, Card, FormField, RowGroup, SwitchRow } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { isNewReflection, type Draft } from '../../../../libs/domain/journal/draft';
import { reflectionTextSchema } from '../../../../libs/domain/journal/reflection';
import { hasSeen } from '../../../../libs/domain/journal/revisions';
import { formatDate } from '../../../../libs/localization/formats';
import { draftChanged } from '../../../../libs/redux/journal/draftsSlice';
import { selectReflection, selectReflectionsLeft } from '../../../../libs/redux/journal/selectors';
import { saveDraft } from '../../../../libs/redux/journal/writing';
import { useLiveDay } from '../day/useLiveDay';
import { FreeLimitBanner } from '../FreeLimitBanner';
import { CharacterCounter } from './CharacterCounter';
import { EditConflictCard } from './EditConflictCard';
import { HeaderSaveButton } from './HeaderSaveButton';
import { PhotoField } from './PhotoField';
import { useAttachPhoto } from './useAttachPhoto';

const resolver = standardSchemaResolver(v.object({ text: reflectionTextSchema }));

// Far past the limit, so that a long paste is kept whole for trimming, yet small enough to store.
const MAX_DRAFT_LENGTH = 100_000;

export function EditorForm({ draft }: { draft: Draft }) {
  const { id } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(state => selectReflection(state, draft.reflectionId));
  const isFull = useAppSelector(selectReflectionsLeft) === 0;
  // The field scrolls within this height, which keeps the cursor above the keyboard.
  const height = useWindowDimensions().height / 4;
  const library = useAttachPhoto(id, useServices().pictures.pickFromLibrary);
  useLiveDay(draft.localDate);

  const { control, handleSubmit, subscribe } = useForm({
    resolver,
    defaultValues: { text: draft.text },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(draftChanged({ id, text: values.text })),
      }),
    [subscribe, dispatch, id],
  );

  const saveAs = (chosen: Draft) =>
    handleSubmit(() => {
      // A second tap can land while the screen is closing.
      if (!navigation.isFocused()) {
        return;
      }
      if (isFull && isNewReflection(chosen)) {
        navigation.navigate('Paywall', { benefit: 'reflections' });
      } else {
        dispatch(saveDraft(chosen));
        navigation.goBack();
      }
    })();

  return (
    <>
      <Card>
        <AppText variant="heading" role="heading">
          {formatDate(draft.localDate, 'full')}
        </AppText>
        <FormField
          control={control}
          name="text"
          label={t('journal.editor.label')}
          placeholder={t('journal.editor.placeholder')}
          multiline
          autoFocus={!draft.touched && isNewReflection(draft)}
          maxLength={MAX_DRAFT_LENGTH}
          style={{ height }}
        />
        <CharacterCounter text={draft.text} />
        <PhotoField draft={draft} library={library} />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t('journal.editor.share')}
          description={t('journal.editor.shareBody')}
          value={draft.shared}
          onChange={shared => dispatch(draftChanged({ id, shared }))}
        />
      </RowGroup>
      {saved && !hasSeen(draft.basedOn, saved.revisions) ? (
        <EditConflictCard draft={draft} saved={saved} disabled={library.busy} onSave={saveAs} />
      ) : (
        <>
          <Button label={t('common.save')} disabled={library.busy} onPress={() => saveAs(draft)} />
          {!library.busy && <HeaderSaveButton onPress={() => saveAs(draft)} />}
        </>
      )}
      {isNewReflection(draft) && <FreeLimitBanner />}
    </>
  );
}
