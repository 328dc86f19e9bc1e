import { weakMapMemoize } from '@reduxjs/toolkit';
import { currentLanguage, setLanguage } from '../../localization';
import { bestLanguage, LANGUAGES } from '../../localization/languages';
import { directionIn } from '../../localization/translator';
import type { Services } from '../../ports/services';
import { deviceStoreOn } from './store';

/** The phone's store, with the app kept in its language. Screens and wake-ups wait for it before any word. */
export const openDevice = weakMapMemoize(
  async ({ storage, languages, auth, foreground }: Services) => {
    const store = await deviceStoreOn(storage);
    const wanted = () => store.getState().language.chosen ?? bestLanguage(languages.preferred());

    function apply() {
      const language = wanted();
      setLanguage(language);
      auth.setLanguage(LANGUAGES[language].locale);
      languages.declare(LANGUAGES[language].locale, directionIn(language));
    }

    const applyIfChanged = () => wanted() !== currentLanguage() && apply();
    apply();
    store.subscribe(applyIfChanged);
    // Android leaves the app running while the phone's language is changed.
    foreground.watch(applyIfChanged);
    return store;
  },
);
