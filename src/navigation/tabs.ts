import type { FunctionComponent } from 'react';
import type { IconName } from '../../libs/components';
import type { en } from '../../libs/localization/en';
import { CalendarScreen } from '../screens/tabs/CalendarScreen';
import { CommunityScreen } from '../screens/tabs/CommunityScreen';
import { ExploreScreen } from '../screens/tabs/ExploreScreen';
import { SettingsScreen } from '../screens/tabs/SettingsScreen';
import { TodayScreen } from '../screens/tabs/TodayScreen';

interface Tab {
  name: keyof typeof en.common.tabs;
  icon: IconName;
  home(): FunctionComponent;
}

export const TABS: Tab[] = [
  { name: 'Today', icon: 'candle', home: () => TodayScreen },
  { name: 'Calendar', icon: 'calendar-month', home: () => CalendarScreen },
  { name: 'Community', icon: 'account-heart', home: () => CommunityScreen },
  { name: 'Explore', icon: 'compass', home: () => ExploreScreen },
  { name: 'Settings', icon: 'cog', home: () => SettingsScreen },
];
