import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { draftOpened } from '../../../../libs/redux/journal/draftsSlice';
import { selectDraft } from '../../../../libs/redux/journal/selectors';
import { tidyDrafts } from '../../../../libs/redux/journal/writing';
import { LockGate } from '../../shared/lock/LockGate';
import { EditorForm } from './EditorForm';

/** Every keystroke is saved to the draft, so closing needs no confirmation. */
export function ReflectionEditorScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { draftId } = route.params;
  const draft = useAppSelector(state => selectDraft(state, draftId));
  useEffect(() => {
    dispatch(draftOpened(draftId));
  }, [dispatch, draftId]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(tidyDrafts())),
    [navigation, dispatch],
  );
  return (
    <LockGate>
      <Screen fixed>{draft && <EditorForm key={draft.id} draft={draft} />}</Screen>
    </LockGate>
  );
}
