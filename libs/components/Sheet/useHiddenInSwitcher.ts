import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True inside a screen that the app switcher must not show. */
export const PrivateScreenContext = createContext(false);

/** iOS blurs such a screen as the app turns inactive, but not a sheet above it, which hides itself. */
export function useHiddenInSwitcher() {
  const isPrivate = use(PrivateScreenContext);
  const [inactive, setInactive] = useState(false);
  useEffect(() => {
    const watching = AppState.addEventListener('change', state => setInactive(state !== 'active'));
    return () => watching.remove();
  }, []);
  return isPrivate && inactive;
}
