import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import type { Draft } from '../../../libs/domain/journal/draft';
import { selectReflection } from '../../../libs/redux/journal/selectors';
import { selectToday } from '../../../libs/redux/practice/member';
import { useOpenEditor } from './editor/useOpenEditor';

export function AddReflectionButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useOpenEditor();
  const { store } = useSession();
  const today = useAppSelector(selectToday);
  const begun = useRef<Draft>(undefined);

  // Back from the editor: a saved reflection is shown on its day, and anything else leaves the member here.
  useFocusEffect(
    useCallback(() => {
      const saved = begun.current && selectReflection(store.getState(), begun.current.reflectionId);
      begun.current = undefined;
      if (saved) {
        navigation.navigate('DayDetail', { date: saved.localDate });
      }
    }, [navigation, store]),
  );

  return (
    <Button
      icon="pencil-outline"
      label={t('journal.add')}
      onPress={() => (begun.current = editor.add(today))}
    />
  );
}
