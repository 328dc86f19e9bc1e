import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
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

/** The same, but it carries on behind other screens, until the app leaves the foreground. */
export function useOnceOnScreen(listen: () => Stop | undefined) {
  const foreground = useAppSelector(selectForeground);
  const stop = useRef<Stop>(undefined);
  useEffect(
    () => () => {
      stop.current?.();
      stop.current = undefined;
    },
    [foreground, listen],
  );
  useWhileOnScreen(
    useCallback(() => {
      stop.current ??= listen();
      return undefined;
    }, [listen]),
  );
}
