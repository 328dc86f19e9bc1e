import i18next from 'i18next';
import { ENGLISH } from '../../domain/content/language';

/** The app's language without its region. Content is asked for in this one. */
export const contentLanguage = () => i18next.language?.split('-')[0] ?? ENGLISH;
