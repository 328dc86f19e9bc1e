import { route, type ParamsOf } from '../../../libs/core/route';
import {
  AccountSettings,
  AppearanceSettings,
  PremiumSettings,
  PrivacySettings,
  ProfileSettings,
  TimesSettings,
} from './SettingsPages';

export const routes = {
  TimesSettings: route(() => TimesSettings, { title: 'settings.pages.Times.title' }),
  ProfileSettings: route(() => ProfileSettings, { title: 'settings.pages.Profile.title' }),
  PrivacySettings: route(() => PrivacySettings, { title: 'settings.pages.Privacy.title' }),
  AppearanceSettings: route(() => AppearanceSettings, { title: 'settings.pages.Appearance.title' }),
  PremiumSettings: route(() => PremiumSettings, { title: 'settings.pages.Premium.title' }),
  AccountSettings: route(() => AccountSettings, { title: 'settings.pages.Account.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
