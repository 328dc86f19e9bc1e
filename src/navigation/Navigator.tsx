import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from '../../libs/common/theme';
import { useDirection } from '../../libs/components';
import type { Routes } from '../../libs/core/route';
import { navigationRef } from './navigationRef';
import { RouteStack } from './RouteStack';

export function Navigator({ routes }: { routes: Routes }) {
  const { colors, scheme } = useTheme();
  const direction = useDirection();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <RouteStack routes={routes} />
    </NavigationContainer>
  );
}
