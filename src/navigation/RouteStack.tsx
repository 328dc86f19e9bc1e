import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../libs/common/theme';
import { IconButton } from '../../libs/components';
import type { Routes } from '../../libs/core/route';
import { CrashBoundary } from './CrashBoundary';

const Stack = createNativeStackNavigator();

function LeaveButton({ modal }: { modal?: boolean }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <IconButton
      icon={modal ? 'close' : 'arrow-left'}
      tone="text"
      label={t(modal ? 'common.close' : 'common.back')}
      onPress={goBack}
    />
  );
}

const PUSHED = { headerLeft: () => <LeaveButton /> };
// A card that slides up, not a native modal, which on iOS would cover the app's notices.
const RISING = { headerLeft: () => <LeaveButton modal />, animation: 'slide_from_bottom' } as const;

const guardScreen = ({ children }: PropsWithChildren) => <CrashBoundary>{children}</CrashBoundary>;

/** A native stack that opens on the first of its routes. */
export function RouteStack({ routes }: { routes: Routes }) {
  const { t } = useTranslation();
  const { colors, font } = useTheme();
  const { fontSize, fontWeight } = font('heading');
  return (
    <Stack.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'center',
        headerStyle: { backgroundColor: colors.page },
        headerTitleStyle: { fontFamily: 'System', fontSize, fontWeight },
      }}
    >
      {Object.entries(routes).map(([name, { getComponent, title, modal, swipeable }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={() => ({
            headerShown: !!title,
            title: title && t(title),
            ...(modal ? RISING : PUSHED),
            // From iOS 26, a swipe anywhere on a screen goes back.
            ...(swipeable && { fullScreenGestureEnabled: false }),
          })}
        />
      ))}
    </Stack.Navigator>
  );
}
