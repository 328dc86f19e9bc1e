import { useIsFocused } from '@react-navigation/native';
import { selectForeground } from '../redux/statusSlice';
import { useAppSelector } from './store';

/** Whether someone can see this screen now. Listeners, sensors and timers rest when not. */
export function useOnScreen() {
  const foreground = useAppSelector(selectForeground);
  return useIsFocused() && foreground;
}
