import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext, themeFor } from '../common/theme';
import { useDeviceSelector } from './deviceStore';

export function ChosenTheme({ children }: PropsWithChildren) {
  const appearance = useDeviceSelector(state => state.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance.mode === 'system' ? system : appearance.mode;
  const theme = useMemo(() => themeFor(scheme, appearance), [scheme, appearance]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
