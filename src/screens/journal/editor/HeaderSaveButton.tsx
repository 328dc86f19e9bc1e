import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../libs/components';

const renderButton = (label: string, onPress: () => void) => () => (
  <IconButton icon="check" label={label} onPress={onPress} />
);

/** While mounted, keeps a way to save in the header, where the keyboard cannot cover it. */
export function HeaderSaveButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Through a ref, or the native header would be rebuilt on every keystroke.
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  });
  useLayoutEffect(() => {
    const headerRight = renderButton(t('journal.editor.saveAndClose'), () => latest.current());
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, t]);
  return null;
}
