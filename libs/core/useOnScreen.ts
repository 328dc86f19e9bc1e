import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Stop } from '../ports/listening';
import { selectForeground } from '../redux/core/statusSlice';
import { useAppSelector } from './store';

/** Whether someone can see this screen now. Listeners, sensors and timers rest when not. */
export function useOnScreen() {
  const foreground = useAppSelector(selectForeground);
  return useIsFocused() && foreground;
}

/**
 * Runs `listen` while the screen is in view and the app is in the foreground. Unlike `useOnScreen`,
 * it costs no render when another screen opens. `listen` must keep its identity.
 */
export function useWhileOnScreen(listen: () => Stop | undefined) {
  const foreground = useAppSelector(selectForeground);
  useFocusEffect(useCallback(() => (foreground ? listen() : undefined), [foreground, listen]));
}
