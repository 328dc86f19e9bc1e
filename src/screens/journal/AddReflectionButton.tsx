import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import type { Draft } from '../../../libs/domain/journal/draft';
import { selectReflection } from '../../../libs/redux/journal/selectors';
import { selectToday } from '../../../libs/redux/member/selectors';
import { useOpenEditor } from './editor/useOpenEditor';

export function AddReflectionButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useOpenEditor();
  const { store } = useSession();
  const today = useAppSelector(selectToday);
  const openedDraft = useRef<Draft>(undefined);

  // On return from the editor, opens the day if the reflection was saved.
  useFocusEffect(
    useCallback(() => {
      const saved =
        openedDraft.current && selectReflection(store.getState(), openedDraft.current.reflectionId);
      openedDraft.current = undefined;
      if (saved) {
        navigation.navigate('DayDetail', { date: saved.localDate });
      }
    }, [navigation, store]),
  );

  return (
    <Button
      compact
      icon="pencil-outline"
      label={t('journal.add')}
      onPress={() => (openedDraft.current = editor.add(today))}
    />
  );
}
