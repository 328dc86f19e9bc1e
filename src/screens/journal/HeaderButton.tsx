import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { Button } from '../../../libs/components';

interface Props {
  label: string;
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress(): void;
}

const renderButton = (props: Props) => () => <Button kind="quiet" compact {...props} />;

/** While mounted, puts the screen's main action in its header, where the keyboard cannot cover it. */
export function HeaderButton({ label, accessibilityLabel, disabled, onPress }: Props) {
  const navigation = useNavigation();
  // Through a ref, or the native header would be rebuilt on every keystroke.
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: renderButton({
        label,
        accessibilityLabel,
        disabled,
        onPress: () => latest.current(),
      }),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label, accessibilityLabel, disabled]);
  return null;
}
