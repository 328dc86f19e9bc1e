import { CommonActions } from '@react-navigation/native';
import type { en } from '../localization/en';

/** A navigation action that closes whatever covers the tabs, and shows a screen in one: its first, unless another is named. */
export function showInTab(
  tab: keyof typeof en.common.tabs,
  screen = `${tab}Home`,
  params?: object,
) {
  return CommonActions.navigate(
    'Tabs',
    { screen: tab, params: { screen, params, initial: screen === `${tab}Home`, pop: true } },
    { pop: true },
  );
}
