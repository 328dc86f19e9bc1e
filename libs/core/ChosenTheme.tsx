import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext, themeFor } from '../common/theme';
import { Directed } from '../components';
import { directionIn } from '../localization/translator';
import { useDeviceSelector } from './deviceStore';
import { useServices } from './services';
import { useLanguage } from './useLanguage';

export function ChosenTheme({ children }: PropsWithChildren) {
  const appearance = useDeviceSelector(state => state.appearance);
  const { setNativeMode } = useServices();
  useEffect(() => setNativeMode(appearance.mode), [setNativeMode, appearance.mode]);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance.mode === 'system' ? system : appearance.mode;
  const direction = directionIn(useLanguage());
  const theme = useMemo(
    () => themeFor(scheme, appearance, direction),
    [scheme, appearance, direction],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Directed fill direction={direction}>
        {children}
      </Directed>
    </ThemeContext>
  );
}
