import type { PhoneLanguages } from '../../libs/ports/device';
import { control } from '../controls';

const tag = control<string>(
  'language',
  'Phone’s language (read on resume)',
  ['own', 'es-MX', 'pt-BR', 'ar-EG'],
  true,
);

export const languages: PhoneLanguages = {
  preferred: () => (tag.get() === 'own' ? [...navigator.languages] : [tag.get()]),
  declare: (lang, dir) => Object.assign(document.documentElement, { lang, dir }),
};
