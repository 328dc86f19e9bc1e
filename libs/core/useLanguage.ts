import { useTranslation } from 'react-i18next';
import type { Language } from '../localization/languages';

/** The app's language. Like `useTranslation`, it draws the component again when that changes. */
export const useLanguage = () => useTranslation().i18n.language as Language;
