import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import type { en } from '../../libs/localization/en';

/** For what opens a screen from outside the app, such as a link or a notification. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Closes whatever covers the tabs, and shows a screen in one of them: its first, unless another is named. */
export function openInTab(
  tab: keyof typeof en.common.tabs,
  screen = `${tab}Home`,
  params?: object,
) {
  navigationRef.navigate(
    'Tabs',
    { screen: tab, params: { screen, params, initial: screen === `${tab}Home`, pop: true } },
    { pop: true },
  );
}
