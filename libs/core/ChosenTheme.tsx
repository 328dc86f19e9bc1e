import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext, themeFor } from '../common/theme';
import { useDeviceSelector } from './deviceStore';
import { useServices } from './services';

export function ChosenTheme({ children }: PropsWithChildren) {
  const appearance = useDeviceSelector(state => state.appearance);
  const { setNativeMode } = useServices();
  useEffect(() => setNativeMode(appearance.mode), [setNativeMode, appearance.mode]);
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
