import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { PhoneLanguages } from '../../../libs/ports/device';

export const languages: PhoneLanguages = {
  preferred: () => getLocales().map(locale => locale.languageTag),

  // React Native saves these for its root view, from the next launch at the latest. The app sets
  // the direction of its own views, so it needs no reload meanwhile.
  declare(_locale, direction) {
    // While it is allowed, an Arabic phone would mirror the root under an English app.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
