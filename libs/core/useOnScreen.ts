import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Stop } from '../ports/listening';
import { selectForegroundRun } from '../redux/session/phoneTasks';
import { selectForeground } from '../redux/statusSlice';
import { useAppSelector } from './store';

/** Whether someone can see this screen now. Listeners, sensors and timers rest when not. */
export function useOnScreen() {
  const foreground = useAppSelector(selectForeground);
  return useIsFocused() && foreground;
}

/**
 * Runs `listen` while the screen is in view, and afresh on resume, reconnect and refresh. Unlike
 * `useOnScreen`, it costs no render when another screen opens. `listen` must keep its identity.
 */
export function useWhileOnScreen(listen: () => Stop | undefined) {
  const run = useAppSelector(selectForegroundRun);
  useFocusEffect(useCallback(() => (run === null ? undefined : listen()), [run, listen]));
}
