import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { route } from '../../libs/core/route';
import { useOpenInvitation } from './invitations';
import { pushedRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { useNotificationTaps } from './useNotificationTaps';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function MemberTabs() {
  useOpenInvitation();
  useNotificationTaps();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, home }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <RouteStack routes={{ [`${name}Home`]: route(home), ...pushedRoutes }} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
